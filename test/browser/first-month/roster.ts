import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/node';

const EMPLOYEE_COUNT = 300;
const MANAGER_COUNT = 10;
const FINANCE_INDEXES = [10, 11];

export const SITES = [
  { name: 'North Yard', lat: 1.44, lng: 103.79 },
  { name: 'East Depot', lat: 1.35, lng: 103.95 },
  { name: 'South Quay', lat: 1.26, lng: 103.82 },
];

function formatEmployeeNumber(index: number) {
  return String(index + 1).padStart(4, '0');
}

/** The first `MANAGER_COUNT` employees are the managers, and each of them reports to the next. */
export const EMPLOYEES = Array.from({ length: EMPLOYEE_COUNT }, (_, index) => {
  const employeeNo = formatEmployeeNumber(index);
  return {
    employeeNo,
    displayName: `Employee ${employeeNo}`,
    email: `employee${employeeNo}@example.com`,
    phone: `+658200${employeeNo}`,
    role: FINANCE_INDEXES.includes(index) ? 'Finance' : 'Staff',
    managerIndex: (index + 1) % MANAGER_COUNT,
    site: SITES[index % SITES.length],
  };
});

export const FINANCE_OFFICER = EMPLOYEES[FINANCE_INDEXES[0]];

/** Uses the format of Excel in a European locale: a byte-order mark, semicolons and CRLF. */
function buildCsvFile(name: string, rows: object[]) {
  const text = Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { delimiter: ';' });
  return { name, mimeType: 'text/csv', buffer: Buffer.from(text) };
}

export async function buildSitesFile() {
  const rows = SITES.map(({ name, lat, lng }) => [name, lat, lng, 200]);
  return {
    name: 'sites.xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    buffer: await writeWorkbook([['Name', 'Latitude', 'Longitude', 'Radius'], ...rows]).toBuffer(),
  };
}

export function buildPeopleFile() {
  const rows = EMPLOYEES.map((employee) => ({
    'E-mail': employee.email,
    Name: employee.displayName,
    Mobile: employee.phone,
    'Employee number': employee.employeeNo,
    'Manager e-mail': EMPLOYEES[employee.managerIndex].email,
    Roles: employee.role,
    Sites: employee.site.name,
    'Bank last 4': employee.employeeNo,
  }));
  return buildCsvFile('people.csv', rows);
}

export function buildEntitlementsFile() {
  const rows = EMPLOYEES.map(({ employeeNo }) => ({
    'Employee number': employeeNo,
    'Leave type': 'Annual',
    'Entitled days': '17,5',
    'Days already taken': '2',
  }));
  return buildCsvFile('entitlements.csv', rows);
}
