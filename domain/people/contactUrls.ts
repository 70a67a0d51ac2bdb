// Percent-encoding keeps "?", "&", "#" and ";" in the user's text from adding URL parameters.

export function buildPhoneUrl(phone: string): string {
  return `tel:${encodeURIComponent(phone.replace(/\s/g, '')).replaceAll('%2B', '+')}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${encodeURIComponent(email).replaceAll('%40', '@')}`;
}
