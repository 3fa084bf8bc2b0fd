import path from 'node:path';

import concurrently from 'concurrently';

import { ENROLLED_NAME } from './demo/demoEmployees';
import { seedDemo } from './demo/seedDemo';
import { DEMO_ADMIN, DEMO_EMPLOYEE_PIN, DEMO_RECEPTIONIST } from './demo/testLogins';
import { DATABASE_URL, getDatabaseUrl, getLoopbackUrl } from './stack/addresses';
import { checkPrerequisites } from './stack/prerequisites';
import {
  listStackCommands,
  prepareStack,
  type StackConfig,
  waitUntilReady,
} from './stack/processes';

const CONFIG: StackConfig = {
  databaseName: new URL(DATABASE_URL).pathname.slice(1) || 'lintel_dev',
  dataDirectory: path.resolve('build', 'development'),
  ports: { api: 8000, preview: 5173, smtp: 1025, mailbox: 1080 },
};

function printAddresses({ ports }: StackConfig): void {
  console.log(`
Lintel is running. Ctrl-C stops it.

  Preview       ${getLoopbackUrl(ports.preview)}
  API           ${getLoopbackUrl(ports.api)}
  Mail inbox    ${getLoopbackUrl(ports.mailbox)}

  Admin         ${DEMO_ADMIN.email} / ${DEMO_ADMIN.password}
  Receptionist  ${DEMO_RECEPTIONIST.email} / ${DEMO_RECEPTIONIST.password}
  Kiosk         ${ENROLLED_NAME} by face; employee 1002 with PIN ${DEMO_EMPLOYEE_PIN}

  Android       adb reverse tcp:${ports.api} tcp:${ports.api}
  iPhone, iPad  restart with UVICORN_HOST=0.0.0.0 npm run dev
`);
}

async function main(): Promise<void> {
  await checkPrerequisites();
  await prepareStack(CONFIG);

  const metro = { name: 'metro', command: 'react-native start --no-interactive' };
  const { commands, result } = concurrently([...listStackCommands(CONFIG, 'vite ./dev'), metro], {
    killOthersOn: ['failure', 'success'],
    prefixColors: 'auto',
  });
  result.catch(() => process.exit(1));

  try {
    await waitUntilReady(CONFIG);
    await seedDemo(getLoopbackUrl(CONFIG.ports.api), getDatabaseUrl(CONFIG.databaseName));
    printAddresses(CONFIG);
  } catch (error) {
    console.error(error);
    commands.forEach(command => command.kill());
  }
}

void main();
