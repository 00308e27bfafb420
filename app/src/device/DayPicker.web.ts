export { CalendarSheet as DayPicker } from '../components/form/CalendarSheet.tsx';
