import type { Device } from '../Device';
import { createNativeCamera } from './camera/nativeCamera';
import { NativeDateTimeDialog } from './NativeDateTimeDialog';
import { deleteTemporaryDocuments, nativeDocuments } from './nativeDocuments';
import { nativeModels } from './nativeModels';
import {
  createNativeConnectivity,
  getDevelopmentServerUrl,
  nativeClock,
  nativeDisplay,
  nativeLocale,
} from './nativeSystem';
import NativeLintelSystem from './specs/NativeLintelSystem';
import { openDeviceData } from './storage/deviceData';

export async function createNativeDevice(): Promise<Device> {
  await deleteTemporaryDocuments();
  return {
    ...(await openDeviceData()),
    appVersion: NativeLintelSystem.getAppVersion(),
    developmentServerUrl: getDevelopmentServerUrl(),
    camera: createNativeCamera(),
    models: nativeModels,
    connectivity: createNativeConnectivity(),
    clock: nativeClock,
    documents: nativeDocuments,
    display: nativeDisplay,
    locale: nativeLocale,
    DateTimeDialog: NativeDateTimeDialog,
  };
}
