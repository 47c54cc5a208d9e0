import { defineText } from './text';

const MONTHS = {
  es: 'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre'.split(' '),
  en: 'January February March April May June July August September October November December'.split(' '),
};

export const calendarText = defineText({
  es: {
    month: (month: number, year: string) => `${MONTHS.es[month - 1]} de ${year}`,
    day: (day: number, month: string) => `${day} de ${month}`,
    weekdays: 'dom lun mar mié jue vie sáb',
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
  },
  en: {
    month: (month, year) => `${MONTHS.en[month - 1]} ${year}`,
    day: (day, month) => `${day} ${month}`,
    weekdays: 'Sun Mon Tue Wed Thu Fri Sat',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
  },
});
