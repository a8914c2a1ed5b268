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
    save: 'सेव करें',
    cancel: 'रद्द करें',
    close: 'बंद करें',
    back: 'वापस',
    edit: 'बदलें',
    delete: 'हटाएँ',
    undo: 'वापस लें',
    undone: 'वापस लिया',
    more: 'और विकल्प',
    done: 'हो गया',
    clear: 'मिटाएँ',
    retry: 'फिर कोशिश करें',
    today: 'आज',
    notSet: 'तय नहीं',
    home: 'होम पर जाएँ',
    previousMonth: 'पिछला महीना',
    nextMonth: 'अगला महीना',
    previousYear: 'पिछला साल',
    nextYear: 'अगला साल',
    chooseMonth: 'महीना चुनें',
    hour: 'घंटा',
    minute: 'मिनट',
    beforeNoon: 'दोपहर से पहले',
    afterNoon: 'दोपहर के बाद',
    overpaidBy: '{{amount}} ज़्यादा दिए',
    discard: {
      title: 'जो लिखा है उसे छोड़ दें?',
      message: 'यह अभी सेव नहीं हुआ है।',
      confirm: 'छोड़ दें',
      keep: 'लिखते रहें',
    },
  },
  status: {
    PRESENT: 'हाज़िर',
    ABSENT_UNPAID: 'ग़ैरहाज़िर',
    PAID_LEAVE: 'तनख़्वाह वाली छुट्टी',
    WEEKLY_OFF: 'हफ़्ते की छुट्टी',
    HOUSEHOLD_CANCELLED: 'हमने मना किया',
    NOT_MARKED: 'हाज़िरी बाकी',
    DAY_OFF: 'काम का दिन नहीं',
    NOT_EMPLOYED: 'नौकरी पर नहीं',
  },
  shift: {
    AM: 'सुबह',
    PM: 'शाम',
  },
  shiftInSentence: {
    AM: 'सुबह',
    PM: 'शाम',
  },
  method: {
    CASH: 'नकद',
    UPI: 'UPI',
    BANK: 'बैंक',
  },
  paymentType: {
    SALARY: 'तनख़्वाह',
    ADVANCE: 'एडवांस',
  },
  extraKind: {
    EXTRA_WORK: 'ऊपर का काम',
    BONUS: 'बख़्शीश',
  },
  period: {
    OPEN: 'खुला',
    FINALISED: 'पक्का',
  },
  chore: {
    sweeping: 'झाड़ू',
    mopping: 'पोछा',
    dishes: 'बर्तन',
    laundry: 'कपड़े',
    cooking: 'खाना',
    other: 'दूसरा काम',
  },
  dates: {
    months: {
      '1': 'जनवरी',
      '2': 'फ़रवरी',
      '3': 'मार्च',
      '4': 'अप्रैल',
      '5': 'मई',
      '6': 'जून',
      '7': 'जुलाई',
      '8': 'अगस्त',
      '9': 'सितंबर',
      '10': 'अक्टूबर',
      '11': 'नवंबर',
      '12': 'दिसंबर',
    },
    monthsShort: {
      '1': 'जन',
      '2': 'फ़र',
      '3': 'मार्च',
      '4': 'अप्रैल',
      '5': 'मई',
      '6': 'जून',
      '7': 'जुलाई',
      '8': 'अगस्त',
      '9': 'सितं',
      '10': 'अक्टू',
      '11': 'नवं',
      '12': 'दिसं',
    },
    weekdays: {
      '1': 'सोमवार',
      '2': 'मंगलवार',
      '3': 'बुधवार',
      '4': 'गुरुवार',
      '5': 'शुक्रवार',
      '6': 'शनिवार',
      '7': 'रविवार',
    },
    weekdaysShort: {
      '1': 'सोम',
      '2': 'मंगल',
      '3': 'बुध',
      '4': 'गुरु',
      '5': 'शुक्र',
      '6': 'शनि',
      '7': 'रवि',
    },
    times: {
      small: 'रात {{time}}',
      morning: 'सुबह {{time}}',
      noon: 'दोपहर {{time}}',
      evening: 'शाम {{time}}',
      night: 'रात {{time}}',
    },
  },
};
