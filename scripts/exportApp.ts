import { execFileSync } from 'node:child_process';

/** Bundles the app with Expo, without the network. */
export function exportApp(platforms: readonly string[], outputDir: string): void {
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platforms.flatMap((platform) => ['--platform', platform]),
      ...['--output-dir', outputDir],
      // Hermes has no compiler for Linux on Arm.
      ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        ...(platforms.includes('web') && { APP_BASE_URL: '.' }),
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
}
