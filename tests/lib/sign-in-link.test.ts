import { parseSignInLink } from "@/lib/sign-in-link";

test.each(["koridor://", "https://koridor.example.org/open/"])(
  "a link under %s gives its address and token",
  (prefix) => {
    const link = parseSignInLink(`${prefix}sign-in#email=elif%2Bward%40example.org&token=a-b_c`);

    expect(link).toEqual({ email: "elif+ward@example.org", token: "a-b_c" });
  },
);

test.each(["koridor://tasks", "koridor://sign-in", "koridor://sign-in#email=a%40example.org"])(
  "%s is not a sign-in link",
  (url) => {
    expect(parseSignInLink(url)).toBeNull();
  },
);
