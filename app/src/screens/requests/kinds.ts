import type { RequestKind } from '@santun/domain/requests';
import CalendarMinus from 'lucide-react-native/icons/calendar-minus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { Glyph } from '../../components/index.ts';

export const KIND_GLYPHS: Record<RequestKind, Glyph> = {
  leave: CalendarMinus,
  claim: ReceiptText,
  stock: PackagePlus,
};
