import { type ChildProcess, spawn } from 'node:child_process';

/** Runs the Expo CLI without network requests, an account or telemetry. */
export function spawnExpo(cliArguments: string[]): ChildProcess {
  // Headless mode also hides the QR code, so it applies only when there is no terminal to show it in.
  const headlessVariables = process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1' };

  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    stdio: 'inherit',
    env: { ...process.env, ...headlessVariables, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
