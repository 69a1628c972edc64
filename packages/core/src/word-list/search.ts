/**
 * Returns the form in which a query and the searched text are compared: without case, in every
 * script and language. The database stores this form, so changing it needs a migration.
 */
export function foldForSearch(text: string): string {
  // Upper case unifies ß with ss, ς with σ and ı with i. Lower case comes first to expand ẞ to ß.
  return text.toLowerCase().toUpperCase().normalize('NFC').replace(/İ/g, 'I').replace(/[‘’]/g, "'")
}
