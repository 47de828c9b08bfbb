import type { ComponentType, ReactElement } from 'react';
import { ActingManagersScreen, NewActingManagerScreen } from '@/app/admin/ActingManagerScreens';
import { AdminSettingsScreen } from '@/app/admin/AdminSettingsScreen';
import { AuditLogScreen } from '@/app/admin/AuditLogScreen';
import { ChecklistScreen, StrandedRequestsScreen } from '@/app/admin/ChecklistScreens';
import { EntitlementsScreen } from '@/app/admin/EntitlementsScreen';
import { AdminHolidaysScreen, NewHolidayScreen } from '@/app/admin/HolidayScreens';
import { ImportScreen } from '@/app/admin/ImportScreen';
import { LeaveTypeScreen, LeaveTypesScreen, NewLeaveTypeScreen } from '@/app/admin/LeaveTypeScreens';
import {
  EditPersonScreen,
  LeaverScreen,
  NewPersonScreen,
  PeopleScreen,
  PeopleWithoutScreen,
  PersonScreen,
} from '@/app/admin/PeopleScreens';
import { PolicyScreen } from '@/app/admin/PolicyScreen';
import { SetEntitlementScreen } from '@/app/admin/SetEntitlementScreen';
import { EditSiteScreen, NewSiteScreen, SitesScreen } from '@/app/admin/SiteScreens';
import { YearEndCarryOverScreen, YearEndCopyScreen } from '@/app/admin/YearEndPreviewScreens';
import { YearEndScreen } from '@/app/admin/YearEndScreen';
import { ApprovalsScreen } from '@/app/approver/ApprovalsScreen';
import { ExportsScreen } from '@/app/approver/ExportsScreen';
import { PaymentRunScreen } from '@/app/approver/PaymentRunScreen';
import { PayoutsScreen } from '@/app/approver/PayoutsScreen';
import { TeamMemberScreen, TeamScreen } from '@/app/approver/TeamScreens';
import { AttendanceRecordScreen, MissedDayScreen, RealEndScreen } from '@/app/staff/AttendanceScreens';
import { ClaimDraftScreen, NewClaimScreen } from '@/app/staff/ClaimFormScreens';
import { ClaimsScreen } from '@/app/staff/ClaimsScreen';
import { ClockScreen } from '@/app/staff/ClockScreen';
import {
  EditLeadScreen,
  EditMeetingScreen,
  LeadScreen,
  LeadsScreen,
  NewLeadScreen,
  NewMeetingScreen,
} from '@/app/staff/LeadScreens';
import { HolidaysScreen, LeaveScreen, NewLeaveScreen } from '@/app/staff/LeaveScreens';
import { MedicalScreen, NewMedicalScreen } from '@/app/staff/MedicalScreens';
import { NewOvertimeScreen, OvertimeScreen } from '@/app/staff/OvertimeScreens';
import { RequestScreen } from '@/app/staff/RequestScreen';
import { WalletScreen, WithdrawScreen } from '@/app/staff/WalletScreens';
import type { FeatureScreenName, ScreenProps } from './screens';

const COMPONENTS: { [Name in FeatureScreenName]: ComponentType<ScreenProps<Name>> } = {
  ActingManagers: ActingManagersScreen,
  AdminHolidays: AdminHolidaysScreen,
  AdminSettings: AdminSettingsScreen,
  Approvals: ApprovalsScreen,
  AttendanceRecord: AttendanceRecordScreen,
  AuditLog: AuditLogScreen,
  Checklist: ChecklistScreen,
  ClaimDraft: ClaimDraftScreen,
  Claims: ClaimsScreen,
  Clock: ClockScreen,
  EditLead: EditLeadScreen,
  EditMeeting: EditMeetingScreen,
  EditPerson: EditPersonScreen,
  EditSite: EditSiteScreen,
  Entitlements: EntitlementsScreen,
  Exports: ExportsScreen,
  Holidays: HolidaysScreen,
  Import: ImportScreen,
  Lead: LeadScreen,
  Leads: LeadsScreen,
  Leave: LeaveScreen,
  LeaveType: LeaveTypeScreen,
  LeaveTypes: LeaveTypesScreen,
  Leaver: LeaverScreen,
  Medical: MedicalScreen,
  MissedDay: MissedDayScreen,
  NewActingManager: NewActingManagerScreen,
  NewClaim: NewClaimScreen,
  NewHoliday: NewHolidayScreen,
  NewLead: NewLeadScreen,
  NewLeave: NewLeaveScreen,
  NewLeaveType: NewLeaveTypeScreen,
  NewMedical: NewMedicalScreen,
  NewMeeting: NewMeetingScreen,
  NewOvertime: NewOvertimeScreen,
  NewPerson: NewPersonScreen,
  NewSite: NewSiteScreen,
  Overtime: OvertimeScreen,
  PaymentRun: PaymentRunScreen,
  Payouts: PayoutsScreen,
  People: PeopleScreen,
  PeopleWithout: PeopleWithoutScreen,
  Person: PersonScreen,
  Policy: PolicyScreen,
  RealEnd: RealEndScreen,
  Request: RequestScreen,
  SetEntitlement: SetEntitlementScreen,
  Sites: SitesScreen,
  StrandedRequests: StrandedRequestsScreen,
  Team: TeamScreen,
  TeamMember: TeamMemberScreen,
  Wallet: WalletScreen,
  Withdraw: WithdrawScreen,
  YearEnd: YearEndScreen,
  YearEndCarryOver: YearEndCarryOverScreen,
  YearEndCopy: YearEndCopyScreen,
};

/** Renders the component that is registered for `route.name`. */
export function FeatureScreen(props: ScreenProps<FeatureScreenName>): ReactElement {
  const Component = COMPONENTS[props.route.name] as ComponentType<typeof props>;
  return <Component {...props} />;
}
