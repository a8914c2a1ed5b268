import type { Catalogue } from '../catalogue';

export const settling: Pick<Catalogue, 'settle' | 'final'> = {
  settle: {
    unmarked: 'हाज़िरी बाकी, पूरा पैसा मिलेगा: {{shifts}}',
    useLeave: 'बची छुट्टी इस्तेमाल करें (+{{amount}})',
    earlier: 'पिछला बाकी भी दें ({{amount}})',
    instalment: 'एडवांस की किस्त',
    leftAfter: 'इसके बाद {{amount}} बाकी',
    due: 'देना है',
    paying: 'दे रहे हैं',
    change: 'दूसरी रकम',
    shortfall: '{{amount}} बाकी रहेंगे।',
    excess: 'ऊपर के {{amount}}',
    GIFT: 'बख़्शीश हैं',
    NEXT_MONTH: 'अगले महीने में गिनें',
    by: 'कैसे',
    record: '{{amount}} लिखें',
    recordAndFinalise: '{{amount}} लिखें और {{month}} पक्का करें',
    recorded: '{{amount}} लिखे गए',
  },
  final: {
    title: 'आख़िरी हिसाब',
    advances: 'एडवांस बाकी',
    debt: 'जो आपको लेना है',
    REPAID: 'अभी लौटाया',
    WRITTEN_OFF: 'माफ़ किया',
    LATER: 'एडवांस बना रहे',
    record: 'आख़िरी हिसाब लिखें',
    recorded: 'आख़िरी हिसाब लिखा गया',
  },
};
