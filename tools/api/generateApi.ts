import { execFileSync } from 'node:child_process';

import { generateEndpoints } from '@rtk-query/codegen-openapi';

async function main(): Promise<void> {
  execFileSync('poetry', ['-C', 'server', 'run', 'python', '-m', 'app.cli', 'export-openapi'], {
    stdio: 'inherit',
  });
  await generateEndpoints({
    schemaFile: './server/openapi.json',
    apiFile: './src/redux/api/baseApi.ts',
    apiImport: 'baseApi',
    outputFile: './src/redux/api/generatedApi.ts',
    exportName: 'generatedApi',
    hooks: true,
    tag: true,
    encodePathParams: true,
    useUnknown: true,
    // The first registration closes registration; a refetch would replace the form that is submitting.
    endpointOverrides: [{ pattern: 'registerAdmin', invalidatesTags: [] }],
  });
}

void main();
