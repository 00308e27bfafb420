import type { Enquiry } from '@santun/domain/enquiries';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import { toast, type Glyph } from '../../components/index.ts';
import { i18n } from '../../i18n/i18n.ts';

interface ContactLink {
  label: string;
  glyph: Glyph;
  onPress: () => void;
}

function open(url: string): void {
  Linking.openURL(url).catch(() =>
    toast(i18n.t('enquiries.cannotOpen'), 'warning'),
  );
}

/** A call and a WhatsApp chat, or neither when the number cannot be dialled. */
export function contactLinks({ phone_e164 }: Enquiry): ContactLink[] {
  if (!phone_e164) return [];
  return [
    {
      label: i18n.t('enquiries.call'),
      glyph: Phone,
      onPress: () => open(`tel:${phone_e164}`),
    },
    {
      label: i18n.t('enquiries.sources.whatsapp'),
      glyph: MessageCircle,
      onPress: () => open(`https://wa.me/${phone_e164.replace('+', '')}`),
    },
  ];
}
