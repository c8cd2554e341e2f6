export type ImageSource = 'library' | 'camera';

/** Limited library access is `granted`. `denied` means that only system settings can grant it. */
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImagePicker {
  /** Reads the permission without prompting. */
  getPermission(source: ImageSource): Promise<PermissionState>;
  /** Prompts where the system still allows it, and returns whether access is granted. */
  requestPermission(source: ImageSource): Promise<boolean>;
  /** Opens the library or camera. Returns null when the user cancels. */
  pickImage(source: ImageSource): Promise<PickedImage | null>;
  /** Returns the image picked before Android destroyed the activity, if any. */
  getPendingImage(): Promise<PickedImage | null>;
}
