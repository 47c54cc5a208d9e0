import { DatePickerModal, en, es, registerTranslation } from 'react-native-paper-dates';
import { commonText, useLanguage, useText } from '@/i18n';
import { calendarDay, isoDate } from './typed-date';

registerTranslation('es', es);
registerTranslation('en', en);

interface CalendarProps {
  label: string;
  value: string;
  onPick: (value: string) => void;
  onClose: () => void;
}

export default function Calendar({ label, value, onPick, onClose }: CalendarProps) {
  const t = useText(commonText);
  const pick = ({ date }: { date: Date | undefined }) => {
    if (date) onPick(isoDate(date));
    onClose();
  };
  return (
    <DatePickerModal
      visible
      mode="single"
      locale={useLanguage()}
      label={label}
      saveLabel={t.choose}
      date={calendarDay(value)}
      inputEnabled={false}
      onChange={pick}
      onConfirm={pick}
      onDismiss={onClose}
    />
  );
}
