import { statSync } from 'node:fs';

import { computeRate, measureAccuracy, type Accuracy, type Split } from './accuracy';

const REPORTED_THRESHOLDS = [0.6, 0.7, 0.75, 0.78, 0.8, 0.85, 0.9];

/** Prints a failure as one line and sets the exit status. */
export function runCommand(executeCommand: () => Promise<void>): void {
  executeCommand().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}

export function getDirectoryArgument(positionals: string[], usage: string): string {
  const [directory] = positionals;
  if (positionals.length !== 1) {
    throw new Error(`Usage: ${usage}`);
  }
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`DIRECTORY=${directory} is not a directory`);
  }
  return directory;
}

function formatRate(rate: number | null): string {
  return rate === null ? 'n/a' : `${(rate * 100).toFixed(2)}%`;
}

export function printRate(label: string, outcomes: boolean[]): void {
  const counts = `${outcomes.filter(Boolean).length} of ${outcomes.length}`;
  console.log(`${label}: ${formatRate(computeRate(outcomes))} (${counts})`);
}

/** Returns the printed rows. */
export function printAccuracyTable(split: Split): Accuracy[] {
  const attemptCount = split.employees.flatMap(employee => employee.probes).length;
  console.log(
    `${split.employees.length} enrolled, ${attemptCount} tries by them, ${split.strangerProbes.length} by strangers`,
  );
  const accuracies = measureAccuracy(split, REPORTED_THRESHOLDS);
  const rows = accuracies.map(accuracy => {
    const { threshold, firstAttemptAcceptRate, wrongPersonRate, strangerAcceptRate } = accuracy;
    const rates = [firstAttemptAcceptRate, wrongPersonRate, strangerAcceptRate];
    return [threshold.toFixed(2), ...rates.map(formatRate)];
  });
  for (const row of [['Threshold', 'First try', 'Wrong person', 'Stranger'], ...rows]) {
    console.log(row.map(cell => cell.padStart(14)).join(''));
  }
  return accuracies;
}
