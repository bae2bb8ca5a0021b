import type * as en from "@/locales/en/chat";

export const chat: typeof en.chat = {};

export const chatErrors: typeof en.chatErrors = {};
