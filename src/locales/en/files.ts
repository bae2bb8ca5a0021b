export const files = {
  addPhoto: "Add photo",
  attach: "Attach",
  file: "File",
  photo: "Photo",
  share: "Share",
  sources: { camera: "Take photo", library: "Choose from library", documents: "Choose a file" },
  sizeLimit: "Up to 20 MB",
  privacyReminder: "Leave out patients' faces, names and records.",
  tooMany_one: "There is room for one more, so only the first was added.",
  tooMany_other: "There is room for {{count}}, so only the first {{count}} were added.",
  cameraDeniedTitle: "Camera access is off",
  cameraDeniedMessage:
    "To take a photo, open your phone's settings and allow Koridor to use the camera. You can also go on without a photo.",
  openSettings: "Open settings",
  notNow: "Not now",
  uploading: "Uploading",
  photoUnavailable: "The photo could not be loaded",
  originalNeedsConnection: "The full-size photo loads when you are back online.",
  previousPhoto: "Previous photo",
  nextPhoto: "Next photo",
};

export const filesErrors = {
  file_empty: "This file is empty. Choose another one.",
  file_not_uploaded: "The attachment did not reach the server. Add it again.",
  file_store_unavailable: "The server cannot reach its files right now. Try again in a moment.",
  file_too_large: "This file is larger than 20 MB. Choose a smaller one.",
  file_unreadable: "This file is damaged and cannot be opened. Ask its sender to send it again.",
  upload_timeout: "The upload stalled. Check your connection and try again.",
  image_too_large: "This photo's resolution is too high. Choose a smaller one.",
  image_unreadable: "This photo could not be read. Choose another one.",
};
