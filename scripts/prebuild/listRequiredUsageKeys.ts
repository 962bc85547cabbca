/**
 * App Store Connect rejects a binary that links one of these APIs without its usage text
 * (ITMS-90683), even if the app never calls it.
 */
const API_PATTERNS_BY_USAGE_KEY = {
  NSAppleMusicUsageDescription: /\b(MPMediaLibrary|MPMediaQuery|SKCloudServiceController)\b/,
  NSBluetoothAlwaysUsageDescription: /\bCB(Central|Peripheral)Manager\b/,
  NSCalendarsUsageDescription: /\bEKEventStore\b/,
  NSCameraUsageDescription: /\b(AVCaptureSession|AVCaptureDevice|UIImagePickerController)\b/,
  NSContactsUsageDescription: /\bCNContactStore\b/,
  NSFaceIDUsageDescription: /\bLAContext\b/,
  NSHealthShareUsageDescription: /\bHKHealthStore\b/,
  NSHomeKitUsageDescription: /\bHMHomeManager\b/,
  NSLocationAlwaysAndWhenInUseUsageDescription: /\brequestAlwaysAuthorization\b/,
  NSLocationWhenInUseUsageDescription: /\bCLLocationManager\b/,
  NSMicrophoneUsageDescription: /\b(AVAudioRecorder|requestRecordPermission)\b/,
  NSMotionUsageDescription: /\b(CMMotionActivityManager|CMPedometer|CMAltimeter)\b/,
  NSPhotoLibraryAddUsageDescription:
    /\b(PHAssetChangeRequest|PHAssetCreationRequest|UIImageWriteToSavedPhotosAlbum)\b/,
  NSPhotoLibraryUsageDescription: /\bPHPhotoLibrary\b/,
  NSSiriUsageDescription: /\brequestSiriAuthorization\b/,
  NSSpeechRecognitionUsageDescription: /\bSFSpeechRecognizer\b/,
  NSUserTrackingUsageDescription: /\bATTrackingManager\b/,
};

const LINE_COMMENT_PATTERN = /^\s*\/\/.*$/gm;

/** Returns the `Info.plist` keys that the Swift or Objective-C `source` requires. */
export function listRequiredUsageKeys(source: string): string[] {
  const code = source.replace(LINE_COMMENT_PATTERN, '');
  return Object.entries(API_PATTERNS_BY_USAGE_KEY)
    .filter(([, pattern]) => pattern.test(code))
    .map(([usageKey]) => usageKey);
}
