import { readFile } from 'node:fs/promises';

import { runQuery } from '../../dev/stack/database';
import { SAMPLE_PORTRAIT_PATHS } from '../../dev/standIns/camera/photoFiles';
import { addDays } from '../../src/services/time/dateRanges';
import { buildDayPunches, buildPunch, getToday } from './attendanceInteractions';
import type { Organisation } from './organisation';

const HISTORY_DAY_COUNT = 63;
const EMPLOYEES = [
  { name: 'Amara Okafor', department: 'Design', times: ['08:57', '12:30', '13:15', '17:32'] },
  { name: 'Ben Larsen', department: 'Engineering', times: ['09:04'] },
  { name: 'Chen Wei', department: 'Finance', times: [] },
  { name: 'Divya Rao', department: 'Support', times: [] },
  { name: 'Elias Novak', department: 'Security', times: ['18:30'], hasOvernightShifts: true },
  {
    name: 'Fernanda Maria de los Ángeles Featherstonehaugh-Cholmondeley',
    department: 'Research, Development and Strategic Partnerships',
    times: ['09:12', '19:40'],
  },
  { name: 'Gustavo Lima', department: null, times: [] },
  { name: 'Hana Sato', department: 'Design', times: [] },
];

/** Two months of weekdays, and on yesterday one example of each state. */
export async function seedAttendance(organisation: Organisation) {
  const today = getToday();
  const yesterday = addDays(today, -1);
  const { api } = await organisation.pairTerminal();
  const ids = [];
  for (const [employeeIndex, { times, ...fields }] of EMPLOYEES.entries()) {
    const { id } = await organisation.createEmployee(fields);
    const punches = buildDayPunches(id, yesterday, times);
    for (let age = 2; age <= HISTORY_DAY_COUNT; age += 1) {
      const date = addDays(today, -age);
      const variation = (age * 7 + employeeIndex * 13) % 97;
      const dayTimes = [
        `08:${10 + (variation % 50)}`,
        `1${7 - (variation % (employeeIndex + 1))}:30`,
      ];
      if (new Date(date).getUTCDay() % 6 !== 0) {
        punches.push(...buildDayPunches(id, date, dayTimes.slice(0, variation < 2 ? 1 : 2)));
      }
    }
    await api.post('/punches/batch', { punches });
    ids.push(id);
  }

  const [amaraId, benId, chenId, divyaId, eliasId, , gustavoId] = ids;
  const upload = new FormData();
  upload.append('file', new Blob([await readFile(SAMPLE_PORTRAIT_PATHS.eileenCollins)]));
  const { photoKey } = (await api.post('/photos', upload)).data;
  const divyaPunches = buildDayPunches(divyaId, yesterday, ['12:25', '20:15', '20:20']);
  await api.post('/punches/batch', {
    punches: [
      ...buildDayPunches(chenId, yesterday, ['07:45', '16:10']).map(punch => ({
        ...punch,
        method: 'pin',
        score: null,
        photoKey,
      })),
      ...divyaPunches,
      buildPunch(gustavoId, 'out', yesterday, '17:02'),
      buildPunch(eliasId, 'out', today, '02:00'),
      buildPunch(amaraId, 'in', today, '08:50'),
      buildPunch(benId, 'in', '2000-01-01', '00:03'),
    ],
  });
  await organisation.api.patch(`/punches/${divyaPunches[0].id}`, {
    at: buildPunch(divyaId, 'in', yesterday, '12:00').at,
    note: 'Went straight to a customer call before clocking in',
  });
  await organisation.api.post(`/punches/${divyaPunches[2].id}/void`, {
    note: 'Came back for her keys',
  });
  await runQuery(
    process.env.TEST_DATABASE_URL!,
    "UPDATE employees SET created_at = created_at - interval '1 year' WHERE site_id = $1",
    [organisation.site.id],
  );
}

/** Two months of daily shifts, of which 1 in 25 has no clock-out. The API would take minutes. */
export function seedLargeSite({ site }: Organisation, employeeCount: number) {
  return runQuery(
    process.env.TEST_DATABASE_URL!,
    `WITH new_employees AS (
       INSERT INTO employees (id, site_id, number, name, department, search_text, active,
                              has_overnight_shifts, consent_at, created_at)
       SELECT gen_random_uuid(), $1, 2000 + index, name, department,
              lower(name) || ' ' || 2000 + index, true, false, now(), now() - interval '1 year'
       FROM generate_series(0, $2 - 1) AS index
       JOIN unnest($3::text[], $4::text[]) WITH ORDINALITY AS samples (name, department, ordinal)
         ON ordinal = index % cardinality($3) + 1
       RETURNING id, number::int
     )
     INSERT INTO punches (id, site_id, employee_id, kind, method, at, received_at, has_clock_skew,
                          is_overnight)
     SELECT gen_random_uuid(), $1, id, kind, 'face',
            ($5::date - age + make_time(hours, (number + age) * 7 % 60, 0)) AT TIME ZONE $6,
            now(), false, false
     FROM new_employees, generate_series(1, $7::int) AS age,
          (VALUES ('in', 8), ('out', 17)) AS kinds (kind, hours)
     WHERE kind = 'in' OR (number + age) % 25 <> 9`,
    [
      site.id,
      employeeCount,
      EMPLOYEES.map(employee => employee.name),
      EMPLOYEES.map(employee => employee.department),
      getToday(),
      site.timeZone,
      HISTORY_DAY_COUNT,
    ],
  );
}
