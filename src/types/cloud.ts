export interface Cloud {
  /** As the user knows it: "iCloud" or "Google Drive". */
  name: string;
}
