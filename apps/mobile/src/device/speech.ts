import * as Speech from 'expo-speech';

export function hush(): Promise<void> {
  return Speech.stop();
}

/** Interrupts whatever was being said. */
export async function speak(text: string): Promise<void> {
  await hush();
  Speech.speak(text, { language: 'en-GB', rate: 0.9 });
}
