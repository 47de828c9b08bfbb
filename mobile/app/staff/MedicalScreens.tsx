import type { ReactElement } from 'react';
import { useScreens } from '@/app/navigation/screens';
import { SectionLoading } from '@/components/common/Loading';
import { Page } from '@/components/common/Page';
import { AllowanceCard } from '@/components/medical/AllowanceCard';
import { MedicalForm } from '@/components/medical/MedicalForm';
import { MyRequestList } from '@/components/requests/MyRequestList';
import { useAnswer } from '@/hooks/server';

export function MedicalScreen(): ReactElement {
  const screens = useScreens();
  const allowance = useAnswer('getMedicalAllowance', {});
  return (
    <MyRequestList
      targetType="medical"
      header={
        allowance.data ? (
          <AllowanceCard allowance={allowance.data} />
        ) : (
          <SectionLoading source={allowance} subject="Your allowance" />
        )
      }
      empty={{
        icon: 'medkit-outline',
        title: 'No medical requests',
        hint: 'In an emergency, ask for funds for yourself or your family.',
      }}
      create={{ label: 'Request funds', onPress: () => screens.navigate('NewMedical') }}
    />
  );
}

export function NewMedicalScreen(): ReactElement {
  const allowance = useAnswer('getMedicalAllowance', {});
  return allowance.data ? <MedicalForm allowance={allowance.data} /> : <Page source={allowance} />;
}
