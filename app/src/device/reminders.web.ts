/** A closed browser cannot remind anyone. The alerts centre lists the same installments. */
export async function scheduleReminders(): Promise<void> {}
