import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Implemented by LintelSystemModule.kt and LintelSystem.mm. Codegen requires the name `Spec`. */
export interface Spec extends TurboModule {
  getAppVersion(): string;
  /** Includes time asleep. On Android, `performance.now()` stops while the device is suspended. */
  getElapsedRealtimeMs(): number;
  /** Android: hides the system bars, keeps Back inside the app and offers it as the Home app. */
  setKioskMode(isEnabled: boolean): void;
  /** Writes the file's cached pages to storage (fsync). */
  syncFile(path: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LintelSystem');
