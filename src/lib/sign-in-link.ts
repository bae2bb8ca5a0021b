export interface SignInLink {
  email: string;
  token: string;
}

const FRAGMENT_PATTERN = /\/sign-in#(.+)$/;

/** Returns the values of the link in a sign-in mail, or null for any other URL. */
export function parseSignInLink(url: string): SignInLink | null {
  const parameters = new URLSearchParams(FRAGMENT_PATTERN.exec(url)?.[1] ?? "");
  const email = parameters.get("email");
  const token = parameters.get("token");
  return email && token ? { email, token } : null;
}
