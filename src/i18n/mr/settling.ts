import type { Catalogue } from '../catalogue';

export const settling: Pick<Catalogue, 'settle' | 'final'> = {
  settle: {
    unmarked: 'नोंद बाकी, पूर्ण पगार मिळेल: {{shifts}}',
    useLeave: 'उरलेली रजा वापरा (+{{amount}})',
    earlier: 'मागची बाकीही द्या ({{amount}})',
    instalment: 'उचलीचा हप्ता',
    leftAfter: 'यानंतर {{amount}} बाकी',
    due: 'द्यायचे',
    paying: 'देत आहे',
    change: 'वेगळी रक्कम',
    shortfall: '{{amount}} बाकी राहतील.',
    excess: 'वरचे {{amount}}',
    GIFT: 'बक्षीस आहेत',
    NEXT_MONTH: 'पुढच्या महिन्यात धरा',
    by: 'कसे',
    record: '{{amount}} नोंदवा',
    recordAndFinalise: '{{amount}} नोंदवा आणि {{month}} पक्का करा',
    recorded: '{{amount}} नोंदवले',
  },
  final: {
    title: 'शेवटचा हिशोब',
    advances: 'उचल बाकी',
    debt: 'तुमचे येणे',
    REPAID: 'आत्ता परत केले',
    WRITTEN_OFF: 'माफ केले',
    LATER: 'उचल म्हणून राहू दे',
    record: 'शेवटचा हिशोब नोंदवा',
    recorded: 'शेवटचा हिशोब नोंदवला',
  },
};
