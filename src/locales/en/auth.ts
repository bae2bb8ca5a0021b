export const auth = {
  switchLanguage: "Türkçeye geç",
  welcomeTitle: "Welcome",
  welcomeMessage: "Enter your work e-mail and we will send you a sign-in code.",
  email: "E-mail",
  emailPlaceholder: "name@hospital.org",
  sendCode: "Send code",
  codeTitle: "Check your e-mail",
  codeMessage: "We sent a six-digit code to",
  code: "Six-digit code",
  codeIncomplete: "Enter all six digits.",
  signIn: "Sign in",
  useAnotherEmail: "Use another e-mail",
  resendIn: "Send again in 0:{{seconds}}",
  resend: "Send again",
  noMailHint: "No e-mail? Check your spam folder. New here? Ask your admin for an invite.",
  noMembershipTitle: "Ask your admin for an invite",
  noMembershipMessage:
    "This address does not belong to a facility yet. Once you are invited, sign in again to join.",
  noMembershipHint: "Give your admin this address",
  backToSignIn: "Back to sign-in",
  createFacilityTitle: "Set up your facility",
  createFacilityMessage: "You will be its admin and can invite everyone else.",
  facilityName: "Facility name",
  yourName: "Your full name",
  createFacility: "Create facility",
  joinInstead: "My facility already uses Koridor",
  lockedTitle: "Koridor is locked",
  lockMessages: {
    idle: "It locks after 30 minutes without use. Sign in again to continue.",
    manual: "Sign in again to continue, or hand the phone to a colleague.",
    refresh_rejected: "Your session has ended. Sign in with a new code to continue.",
  },
  lock: {
    open: "Lock Koridor",
    title: "Lock Koridor?",
    message:
      "Nothing is erased. Once someone else signs in, any unsent work waits on this phone until you sign in here again.",
    unsent_one:
      "{{count}} change has not been sent yet. Once someone else signs in, it waits on this phone until you sign in here again.",
    unsent_other:
      "{{count}} changes have not been sent yet. Once someone else signs in, they wait on this phone until you sign in here again.",
    confirm: "Lock now",
  },
  link: {
    title: "Sign in with this link?",
    message: "Continue only if this is your address.",
    notMe: "This is not my address",
    expiredTitle: "This link no longer works",
    requiredTitle: "Use the link in the e-mail",
    requiredHint: "On this phone, open the latest Koridor e-mail and tap its link",
    tooManyRequests:
      "Too many codes were requested for this address. You can ask for another within 15 minutes.",
    enterCode: "I have a code",
    someoneIsSignedIn:
      "Another account is signed in. Lock Koridor from Home, then open the link again.",
  },
  lockKeepsData: "Your unsent changes are kept",
  unlock: "Unlock",
  unlockPrompt: "Unlock Koridor",
  emailMeCode: "E-mail me a code",
  device: {
    title: "Whose phone is this?",
    message: "Koridor locks after 30 minutes without use. Your answer decides how it unlocks.",
    personal: "Personal",
    personalDescription: "Unlock with your face, fingerprint or passcode, even with no signal.",
    shared: "Shared",
    sharedDescription: "Others use this phone too. Unlocking always needs an e-mailed code.",
  },
};

export const authErrors = {
  account_deactivated: "Your account has been deactivated. Ask your admin if this is a mistake.",
  code_attempts_exceeded: "Too many incorrect attempts. Ask for a new code.",
  code_checks_paused:
    "Too many wrong codes were tried, so codes are paused for up to 24 hours. The link still signs you in.",
  link_expired: "A sign-in link works once, for 30 minutes. Ask for a new e-mail.",
  code_expired: "This code has expired or was already used. Ask for a new one.",
  code_incorrect: "That code is not correct. Check the latest e-mail.",
  invalid_token: "Your session has ended. Sign in again.",
};
