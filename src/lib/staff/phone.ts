/** Groups the digits of a Turkish E.164 number in the national format. Others stay as stored. */
export function formatPhone(phone: string | null | undefined): string {
  return phone?.replace(/^\+90(\d{3})(\d{3})(\d{2})(\d{2})$/, "0$1 $2 $3 $4") ?? "";
}

/** Checks the length and the characters. The server applies the numbering plan and normalises. */
export function isPlausiblePhone(phone: string): boolean {
  return /^((90)?0?[1-9]\d{9}|(\+|00)\d{7,15})$/.test(phone.replace(/[\s().\-–]/g, ""));
}
