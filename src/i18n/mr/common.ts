import type { Catalogue } from '../catalogue';

export const common: Pick<
  Catalogue,
  | 'common'
  | 'status'
  | 'shift'
  | 'shiftInSentence'
  | 'method'
  | 'paymentType'
  | 'extraKind'
  | 'period'
  | 'chore'
  | 'dates'
> = {
  common: {
    appName: 'Helper Ledger',
    save: 'सेव्ह करा',
    cancel: 'रद्द करा',
    close: 'बंद करा',
    back: 'मागे',
    edit: 'बदला',
    delete: 'काढून टाका',
    undo: 'मागे घ्या',
    undone: 'मागे घेतले',
    more: 'आणखी',
    done: 'झाले',
    clear: 'पुसा',
    retry: 'पुन्हा प्रयत्न करा',
    today: 'आज',
    notSet: 'ठरलेले नाही',
    home: 'होमवर जा',
    previousMonth: 'मागचा महिना',
    nextMonth: 'पुढचा महिना',
    previousYear: 'मागचे वर्ष',
    nextYear: 'पुढचे वर्ष',
    chooseMonth: 'महिना निवडा',
    hour: 'तास',
    minute: 'मिनिट',
    beforeNoon: 'दुपारच्या आधी',
    afterNoon: 'दुपारनंतर',
    overpaidBy: '{{amount}} जास्त दिले',
    discard: {
      title: 'लिहिलेले सोडून द्यायचे?',
      message: 'हे अजून सेव्ह झालेले नाही.',
      confirm: 'सोडून द्या',
      keep: 'लिहीत राहा',
    },
  },
  status: {
    PRESENT: 'हजर',
    ABSENT_UNPAID: 'खाडा',
    PAID_LEAVE: 'पगारी रजा',
    WEEKLY_OFF: 'आठवड्याची सुट्टी',
    HOUSEHOLD_CANCELLED: 'आम्ही नको म्हटले',
    NOT_MARKED: 'नोंद बाकी',
    DAY_OFF: 'कामाचा दिवस नाही',
    NOT_EMPLOYED: 'कामावर नाही',
  },
  shift: {
    AM: 'सकाळ',
    PM: 'संध्याकाळ',
  },
  shiftInSentence: {
    AM: 'सकाळ',
    PM: 'संध्याकाळ',
  },
  method: {
    CASH: 'रोख',
    UPI: 'UPI',
    BANK: 'बँक',
  },
  paymentType: {
    SALARY: 'पगार',
    ADVANCE: 'उचल',
  },
  extraKind: {
    EXTRA_WORK: 'जादा काम',
    BONUS: 'बक्षीस',
  },
  period: {
    OPEN: 'चालू',
    FINALISED: 'पक्का',
  },
  chore: {
    sweeping: 'झाडलोट',
    mopping: 'लादी',
    dishes: 'भांडी',
    laundry: 'धुणे',
    cooking: 'स्वयंपाक',
    other: 'इतर',
  },
  dates: {
    months: {
      '1': 'जानेवारी',
      '2': 'फेब्रुवारी',
      '3': 'मार्च',
      '4': 'एप्रिल',
      '5': 'मे',
      '6': 'जून',
      '7': 'जुलै',
      '8': 'ऑगस्ट',
      '9': 'सप्टेंबर',
      '10': 'ऑक्टोबर',
      '11': 'नोव्हेंबर',
      '12': 'डिसेंबर',
    },
    monthsShort: {
      '1': 'जाने',
      '2': 'फेब्रु',
      '3': 'मार्च',
      '4': 'एप्रिल',
      '5': 'मे',
      '6': 'जून',
      '7': 'जुलै',
      '8': 'ऑगस्ट',
      '9': 'सप्टें',
      '10': 'ऑक्टो',
      '11': 'नोव्हें',
      '12': 'डिसें',
    },
    weekdays: {
      '1': 'सोमवार',
      '2': 'मंगळवार',
      '3': 'बुधवार',
      '4': 'गुरुवार',
      '5': 'शुक्रवार',
      '6': 'शनिवार',
      '7': 'रविवार',
    },
    weekdaysShort: {
      '1': 'सोम',
      '2': 'मंगळ',
      '3': 'बुध',
      '4': 'गुरु',
      '5': 'शुक्र',
      '6': 'शनि',
      '7': 'रवि',
    },
    times: {
      small: 'रात्री {{time}}',
      morning: 'सकाळी {{time}}',
      noon: 'दुपारी {{time}}',
      evening: 'संध्याकाळी {{time}}',
      night: 'रात्री {{time}}',
    },
  },
};
