import { SetupError } from './settings';

/** Runs an entry point. A fault that the operator can put right is shown as its message alone. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
