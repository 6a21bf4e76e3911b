import { execFileSync } from 'node:child_process';

function introspect(APP_VARIANT: string, EXPO_PUBLIC_IOS_BACKGROUND_AUDIO = '') {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: {
        ...process.env,
        APP_VARIANT,
        EXPO_PUBLIC_IOS_BACKGROUND_AUDIO,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
  const { android, ios } = JSON.parse(String(output))._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = (removed: boolean) =>
    (manifest['uses-permission'] as { $: Record<string, string> }[])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
  return { android, ios, manifest, asked: permissions(false), blocked: permissions(true) };
}

test.each(['on', 'off'])(
  'with the audio mode %s, the release can ring, and has no way to send or overhear',
  (audio) => {
    const { android, ios, manifest, asked, blocked } = introspect('release', audio);
    expect(asked).toEqual(expect.arrayContaining(['USE_EXACT_ALARM', 'SCHEDULE_EXACT_ALARM']));
    for (const name of ['INTERNET', 'RECORD_AUDIO', 'WRITE_SETTINGS', 'SYSTEM_ALERT_WINDOW']) {
      expect(blocked).toContain(name);
      expect(asked).not.toContain(name);
    }
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB' }),
    );
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
    expect(ios.infoPlist.NSMicrophoneUsageDescription).toBeUndefined();
    expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual(audio === 'on' ? ['audio'] : []);
    expect(ios.infoPlist.NSPhotoLibraryUsageDescription).toBeUndefined();
    expect(ios.infoPlist.NSCameraUsageDescription).toContain('negatives');
    expect(ios.infoPlist.UIApplicationSceneManifest).toBeDefined();
    expect(asked).toContain('FOREGROUND_SERVICE_MEDIA_PLAYBACK');
    expect(
      manifest.application[0].service.map(({ $ }: never) => $['android:foregroundServiceType']),
    ).toEqual(['mediaPlayback']);

    // Dark from the first frame, for safelight.
    expect(ios.infoPlist).toMatchObject({
      UIStatusBarHidden: true,
      UIViewControllerBasedStatusBarAppearance: true,
    });
    const colours = android.colors.resources.color as { $: { name: string }; _: string }[];
    const colour = (name: string) => colours.find(({ $ }) => $.name === name)?._;
    expect(['splashscreen_background', 'activityBackground'].map(colour)).toEqual([
      '#000000',
      '#000000',
    ]);
  },
);

test('a development build can reach its bundler', () => {
  expect(introspect('development').blocked).not.toContain('INTERNET');
});
