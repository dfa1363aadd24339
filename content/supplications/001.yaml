id: 1
order: 1
topic: wellbeing
title:
  ar: خير الدنيا والآخرة
  fr: Le bien des deux mondes
source:
  book_number: 1467
  narrator:
    ar: أنس بن مالك
    fr: Anas ibn Malik
  collections:
    bukhari: 6389
    muslim: 2690
  grade: sahih
  graded_by: [bukhari, muslim]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - آتِنَا: accorde-nous
      - فِي: dans
      - الدُّنْيَا: l’ici-bas
      - حَسَنَةً،: un bien
    fr: Ô Allah, accorde-nous un bien ici-bas,
  - words:
      - وَفِي: et dans
      - الْآخِرَةِ: l’au-delà
      - حَسَنَةً،: un bien
    fr: un bien dans l’au-delà,
  - words:
      - وَقِنَا: et préserve-nous
      - عَذَابَ: du châtiment
      - النَّارِ: du Feu
    fr: et préserve-nous du châtiment du Feu.
explanation:
  ar: >-
    أخبر أنس رضي الله عنه أن هذا كان أكثر دعاء النبي ﷺ. وهو على قِصَره يجمع خير الدارين، لأن لفظ
    الحسنة يعمّ كل ما ينفع العبد فيهما. ثم يُختم بطلب الوقاية من النار، إذ لا يتمّ نعيم إلا بالنجاة
    منها. وكان أنس إذا أراد أن يدعو بدعوة واحدة دعا به، وإذا أطال الدعاء جعله فيه.
  fr: >-
    Anas rapporte que c’était l’invocation la plus fréquente du Prophète ﷺ. En quelques mots, elle
    demande tout ce qui est bon dans les deux vies, car le « bien » n’y est limité à rien de précis.
    Elle s’achève sur la protection contre le Feu, sans laquelle aucun bonheur n’est complet. Anas
    la choisissait quand il ne faisait qu’une demande, et l’incluait dans ses invocations plus
    longues.
glossary:
  - term: آتِنَا
    ar: أعطنا، من الإيتاء وهو الإعطاء.
    fr: >-
      « Donne-nous ». La première voyelle est longue, ce qui distingue ce verbe de celui qui
      signifie « venir ».
  - term: حَسَنَةً
    ar: >-
      كل خير ونعمة؛ فهي في الدنيا كالعافية والعلم النافع والرزق الطيب، وفي الآخرة المغفرة والجنة.
    fr: >-
      Tout ce qui est bon : ici-bas, la santé, un savoir utile ou une subsistance honnête ; dans
      l’au-delà, le pardon et le Paradis.
  - term: وَقِنَا
    ar: احفظنا واصرف عنا، من الوقاية.
    fr: >-
      « Et préserve-nous » : le verbe évoque un écran placé entre soi et le danger.
