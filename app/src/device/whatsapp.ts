import { Linking } from 'react-native';

function whatsAppLink(phone: string, text: string): string {
  return `https://wa.me/${phone.replace(/\D/g, '')}?text=${encodeURIComponent(text)}`;
}

/** False if nothing could open the link. */
export function openWhatsApp(phone: string, text: string): Promise<boolean> {
  return Linking.openURL(whatsAppLink(phone, text)).then(
    () => true,
    () => false,
  );
}
