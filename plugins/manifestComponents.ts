import { AndroidConfig } from 'expo/config-plugins';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

interface ManifestComponent {
  $: { 'android:name': string } & Record<string, string | undefined>;
  'intent-filter'?: AndroidConfig.Manifest.ManifestIntentFilter[];
}

/** The Kotlin package of modules/linkhusk-device. */
export const DEVICE_PACKAGE = 'app.linkhusk.device';

/** The attributes of an activity that starts the main activity and finishes. */
export const TRAMPOLINE_ATTRIBUTES = {
  'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  'android:taskAffinity': '',
  'android:excludeFromRecents': 'true',
  'android:noHistory': 'true',
};

/** Adds `component`, or replaces the one with the same name, so that prebuild is repeatable. */
export function upsertComponent(
  manifest: AndroidManifest,
  tag: 'activity' | 'receiver' | 'service',
  component: ManifestComponent,
): void {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const otherComponents = (application[tag] ?? []).filter(
    ({ $ }) => $['android:name'] !== component.$['android:name'],
  );
  Object.assign(application, { [tag]: [...otherComponents, component] });
}

export function createNamedElements(...names: string[]): { $: { 'android:name': string } }[] {
  return names.map((name) => ({ $: { 'android:name': name } }));
}
