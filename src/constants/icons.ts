import roundAcUnit from "@iconify-icons/ic/round-ac-unit";
import roundAccessTimeFilled from "@iconify-icons/ic/round-access-time-filled";
import roundAdd from "@iconify-icons/ic/round-add";
import roundAddAPhoto from "@iconify-icons/ic/round-add-a-photo";
import roundAddComment from "@iconify-icons/ic/round-add-comment";
import roundApartment from "@iconify-icons/ic/round-apartment";
import roundApproval from "@iconify-icons/ic/round-approval";
import roundArchive from "@iconify-icons/ic/round-archive";
import roundArrowUpward from "@iconify-icons/ic/round-arrow-upward";
import roundAutoAwesome from "@iconify-icons/ic/round-auto-awesome";
import roundBackspace from "@iconify-icons/ic/round-backspace";
import roundBadge from "@iconify-icons/ic/round-badge";
import roundBeachAccess from "@iconify-icons/ic/round-beach-access";
import roundBolt from "@iconify-icons/ic/round-bolt";
import roundBuild from "@iconify-icons/ic/round-build";
import roundCalendarMonth from "@iconify-icons/ic/round-calendar-month";
import roundCall from "@iconify-icons/ic/round-call";
import roundCampaign from "@iconify-icons/ic/round-campaign";
import roundCancel from "@iconify-icons/ic/round-cancel";
import roundChatBubble from "@iconify-icons/ic/round-chat-bubble";
import roundCheck from "@iconify-icons/ic/round-check";
import roundCheckCircle from "@iconify-icons/ic/round-check-circle";
import roundChevronLeft from "@iconify-icons/ic/round-chevron-left";
import roundChevronRight from "@iconify-icons/ic/round-chevron-right";
import roundClose from "@iconify-icons/ic/round-close";
import roundCloudDone from "@iconify-icons/ic/round-cloud-done";
import roundCloudOff from "@iconify-icons/ic/round-cloud-off";
import roundComputer from "@iconify-icons/ic/round-computer";
import roundContentCopy from "@iconify-icons/ic/round-content-copy";
import roundContrast from "@iconify-icons/ic/round-contrast";
import roundDarkMode from "@iconify-icons/ic/round-dark-mode";
import roundDelete from "@iconify-icons/ic/round-delete";
import roundDescription from "@iconify-icons/ic/round-description";
import roundDoneAll from "@iconify-icons/ic/round-done-all";
import roundDownload from "@iconify-icons/ic/round-download";
import roundDragHandle from "@iconify-icons/ic/round-drag-handle";
import roundEdit from "@iconify-icons/ic/round-edit";
import roundError from "@iconify-icons/ic/round-error";
import roundEventBusy from "@iconify-icons/ic/round-event-busy";
import roundExpandMore from "@iconify-icons/ic/round-expand-more";
import roundFavorite from "@iconify-icons/ic/round-favorite";
import roundFingerprint from "@iconify-icons/ic/round-fingerprint";
import roundFlashlightOn from "@iconify-icons/ic/round-flashlight-on";
import roundFrontHand from "@iconify-icons/ic/round-front-hand";
import roundGroup from "@iconify-icons/ic/round-group";
import roundGroups from "@iconify-icons/ic/round-groups";
import roundHistory from "@iconify-icons/ic/round-history";
import roundHome from "@iconify-icons/ic/round-home";
import roundImage from "@iconify-icons/ic/round-image";
import roundInfo from "@iconify-icons/ic/round-info";
import roundIosShare from "@iconify-icons/ic/round-ios-share";
import roundKeyboardDoubleArrowUp from "@iconify-icons/ic/round-keyboard-double-arrow-up";
import roundLanguage from "@iconify-icons/ic/round-language";
import roundLeaderboard from "@iconify-icons/ic/round-leaderboard";
import roundLightMode from "@iconify-icons/ic/round-light-mode";
import roundLink from "@iconify-icons/ic/round-link";
import roundLocalHospital from "@iconify-icons/ic/round-local-hospital";
import roundLocationOn from "@iconify-icons/ic/round-location-on";
import roundLock from "@iconify-icons/ic/round-lock";
import roundLogout from "@iconify-icons/ic/round-logout";
import roundMail from "@iconify-icons/ic/round-mail";
import roundManageAccounts from "@iconify-icons/ic/round-manage-accounts";
import roundMonitorHeart from "@iconify-icons/ic/round-monitor-heart";
import roundMoreHoriz from "@iconify-icons/ic/round-more-horiz";
import roundNotifications from "@iconify-icons/ic/round-notifications";
import roundNotificationsOff from "@iconify-icons/ic/round-notifications-off";
import roundPause from "@iconify-icons/ic/round-pause";
import roundPayments from "@iconify-icons/ic/round-payments";
import roundPerson from "@iconify-icons/ic/round-person";
import roundPersonAddAlt1 from "@iconify-icons/ic/round-person-add-alt-1";
import roundPersonOff from "@iconify-icons/ic/round-person-off";
import roundPhotoCamera from "@iconify-icons/ic/round-photo-camera";
import roundPlayArrow from "@iconify-icons/ic/round-play-arrow";
import roundPrint from "@iconify-icons/ic/round-print";
import roundPriorityHigh from "@iconify-icons/ic/round-priority-high";
import roundPrivacyTip from "@iconify-icons/ic/round-privacy-tip";
import roundQrCode2 from "@iconify-icons/ic/round-qr-code-2";
import roundQrCodeScanner from "@iconify-icons/ic/round-qr-code-scanner";
import roundRefresh from "@iconify-icons/ic/round-refresh";
import roundRemove from "@iconify-icons/ic/round-remove";
import roundRepeat from "@iconify-icons/ic/round-repeat";
import roundReply from "@iconify-icons/ic/round-reply";
import roundReport from "@iconify-icons/ic/round-report";
import roundSearch from "@iconify-icons/ic/round-search";
import roundSearchOff from "@iconify-icons/ic/round-search-off";
import roundSend from "@iconify-icons/ic/round-send";
import roundSettings from "@iconify-icons/ic/round-settings";
import roundSmartphone from "@iconify-icons/ic/round-smartphone";
import roundStar from "@iconify-icons/ic/round-star";
import roundSwapHoriz from "@iconify-icons/ic/round-swap-horiz";
import roundSync from "@iconify-icons/ic/round-sync";
import roundTableChart from "@iconify-icons/ic/round-table-chart";
import roundTag from "@iconify-icons/ic/round-tag";
import roundTaskAlt from "@iconify-icons/ic/round-task-alt";
import roundTrendingUp from "@iconify-icons/ic/round-trending-up";
import roundUndo from "@iconify-icons/ic/round-undo";
import roundUploadFile from "@iconify-icons/ic/round-upload-file";
import roundWaterDrop from "@iconify-icons/ic/round-water-drop";
import roundZoomIn from "@iconify-icons/ic/round-zoom-in";
import roundZoomOut from "@iconify-icons/ic/round-zoom-out";
import type { SFSymbol } from "expo-symbols";

/** An SF Symbol for iOS and a rounded Material icon for Android. */
export const ICONS = {
  add: { ios: "plus", material: roundAdd },
  announcement: { ios: "megaphone.fill", material: roundCampaign },
  approval: { ios: "checkmark.seal.fill", material: roundApproval },
  archive: { ios: "archivebox.fill", material: roundArchive },
  arrowUp: { ios: "arrow.up", material: roundArrowUpward },
  assignPerson: { ios: "person.fill.badge.plus", material: roundPersonAddAlt1 },
  autoFill: { ios: "sparkles", material: roundAutoAwesome },
  back: { ios: "chevron.left", material: roundChevronLeft },
  badge: { ios: "person.text.rectangle.fill", material: roundBadge },
  bell: { ios: "bell.fill", material: roundNotifications },
  bellOff: { ios: "bell.slash.fill", material: roundNotificationsOff },
  block: { ios: "hand.raised.fill", material: roundFrontHand },
  building: { ios: "building.2.fill", material: roundApartment },
  calendar: { ios: "calendar", material: roundCalendarMonth },
  calendarBusy: { ios: "calendar.badge.minus", material: roundEventBusy },
  camera: { ios: "camera.fill", material: roundPhotoCamera },
  cameraAdd: { ios: "camera.fill", material: roundAddAPhoto },
  cancel: { ios: "xmark.circle.fill", material: roundCancel },
  channel: { ios: "number", material: roundTag },
  chat: { ios: "bubble.left.fill", material: roundChatBubble },
  check: { ios: "checkmark", material: roundCheck },
  checkAll: { ios: "checkmark.circle", material: roundDoneAll },
  checkCircle: { ios: "checkmark.circle.fill", material: roundCheckCircle },
  chevronDown: { ios: "chevron.down", material: roundExpandMore },
  chevronRight: { ios: "chevron.right", material: roundChevronRight },
  clock: { ios: "clock.fill", material: roundAccessTimeFilled },
  close: { ios: "xmark", material: roundClose },
  comment: { ios: "plus.bubble.fill", material: roundAddComment },
  computer: { ios: "desktopcomputer", material: roundComputer },
  copy: { ios: "doc.on.doc.fill", material: roundContentCopy },
  delete: { ios: "trash.fill", material: roundDelete },
  document: { ios: "doc.text.fill", material: roundDescription },
  download: { ios: "arrow.down.to.line", material: roundDownload },
  edit: { ios: "pencil", material: roundEdit },
  electrical: { ios: "bolt.fill", material: roundBolt },
  eraser: { ios: "eraser.fill", material: roundBackspace },
  error: { ios: "exclamationmark.circle.fill", material: roundError },
  fault: { ios: "exclamationmark.octagon.fill", material: roundReport },
  fingerprint: { ios: "faceid", material: roundFingerprint },
  heart: { ios: "heart.fill", material: roundFavorite },
  history: { ios: "clock.arrow.circlepath", material: roundHistory },
  home: { ios: "house.fill", material: roundHome },
  hospital: { ios: "cross.fill", material: roundLocalHospital },
  hvac: { ios: "snowflake", material: roundAcUnit },
  image: { ios: "photo.fill", material: roundImage },
  info: { ios: "info.circle.fill", material: roundInfo },
  language: { ios: "globe", material: roundLanguage },
  leave: { ios: "beach.umbrella.fill", material: roundBeachAccess },
  link: { ios: "link", material: roundLink },
  location: { ios: "mappin.and.ellipse", material: roundLocationOn },
  lock: { ios: "lock.fill", material: roundLock },
  mail: { ios: "envelope.fill", material: roundMail },
  maintenance: { ios: "wrench.fill", material: roundBuild },
  manager: { ios: "person.2.badge.gearshape.fill", material: roundManageAccounts },
  medicalDevice: { ios: "waveform.path.ecg.rectangle.fill", material: roundMonitorHeart },
  money: { ios: "banknote.fill", material: roundPayments },
  moon: { ios: "moon.fill", material: roundDarkMode },
  more: { ios: "ellipsis", material: roundMoreHoriz },
  offline: { ios: "icloud.slash.fill", material: roundCloudOff },
  pause: { ios: "pause.fill", material: roundPause },
  people: { ios: "person.3.fill", material: roundGroups },
  person: { ios: "person.fill", material: roundPerson },
  personOff: { ios: "person.fill.xmark", material: roundPersonOff },
  phone: { ios: "phone.fill", material: roundCall },
  play: { ios: "play.fill", material: roundPlayArrow },
  plumbing: { ios: "drop.fill", material: roundWaterDrop },
  print: { ios: "printer.fill", material: roundPrint },
  priorityHigh: { ios: "arrow.up", material: roundKeyboardDoubleArrowUp },
  priorityNormal: { ios: "equal", material: roundDragHandle },
  priorityUrgent: { ios: "exclamationmark", material: roundPriorityHigh },
  privacy: { ios: "lock.shield.fill", material: roundPrivacyTip },
  progress: { ios: "chart.line.uptrend.xyaxis", material: roundTrendingUp },
  qrCode: { ios: "qrcode", material: roundQrCode2 },
  remove: { ios: "minus", material: roundRemove },
  repeat: { ios: "repeat", material: roundRepeat },
  reply: { ios: "arrowshape.turn.up.left.fill", material: roundReply },
  reports: { ios: "chart.bar.fill", material: roundLeaderboard },
  retry: { ios: "arrow.clockwise", material: roundRefresh },
  scan: { ios: "qrcode.viewfinder", material: roundQrCodeScanner },
  search: { ios: "magnifyingglass", material: roundSearch },
  searchOff: { ios: "magnifyingglass", material: roundSearchOff },
  send: { ios: "paperplane.fill", material: roundSend },
  settings: { ios: "gearshape.fill", material: roundSettings },
  share: { ios: "square.and.arrow.up", material: roundIosShare },
  signOut: { ios: "rectangle.portrait.and.arrow.right", material: roundLogout },
  smartphone: { ios: "iphone", material: roundSmartphone },
  spreadsheet: { ios: "tablecells.fill", material: roundTableChart },
  star: { ios: "star.fill", material: roundStar },
  sun: { ios: "sun.max.fill", material: roundLightMode },
  swap: { ios: "arrow.left.arrow.right", material: roundSwapHoriz },
  sync: { ios: "arrow.triangle.2.circlepath", material: roundSync },
  synced: { ios: "checkmark.icloud.fill", material: roundCloudDone },
  tasks: { ios: "checkmark.circle", material: roundTaskAlt },
  team: { ios: "person.2.fill", material: roundGroup },
  theme: { ios: "circle.lefthalf.filled", material: roundContrast },
  torch: { ios: "flashlight.on.fill", material: roundFlashlightOn },
  undo: { ios: "arrow.uturn.backward", material: roundUndo },
  upload: { ios: "arrow.up.doc.fill", material: roundUploadFile },
  zoomIn: { ios: "plus.magnifyingglass", material: roundZoomIn },
  zoomOut: { ios: "minus.magnifyingglass", material: roundZoomOut },
} satisfies Record<string, { ios: SFSymbol; material: { body: string } }>;

export type IconName = keyof typeof ICONS;

declare module "sf-symbols-typescript" {
  // The symbols of iOS 16.4, the oldest supported version. A newer symbol is blank there.
  interface Overrides {
    SFSymbolsVersion: "4.2";
  }
}
