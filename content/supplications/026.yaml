id: 26
order: 26
topic: guidance
title:
  ar: دعاء الاستخارة
  fr: Avant une décision (istikhara)
source:
  book_number: 718
  narrator:
    ar: جابر بن عبد الله
    fr: Jabir ibn Abdallah
  collections:
    bukhari: 1166
  grade: sahih
  graded_by: [bukhari]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنِّي: certes, je
      - أَسْتَخِيرُكَ: je Te demande de choisir le meilleur
      - بِعِلْمِكَ،: par Ta science
    fr: Ô Allah, je Te demande de choisir pour moi par Ta science,
  - words:
      - وَأَسْتَقْدِرُكَ: et je Te demande de me rendre capable
      - بِقُدْرَتِكَ،: par Ta puissance
    fr: je Te demande de me rendre capable par Ta puissance,
  - words:
      - وَأَسْأَلُكَ: et je Te demande
      - مِنْ: une part de
      - فَضْلِكَ: Ta grâce
      - الْعَظِيمِ،: immense
    fr: et je Te demande une part de Ton immense grâce.
  - words:
      - فَإِنَّكَ: car Toi
      - تَقْدِرُ: Tu peux
      - وَلَا: et ne… pas
      - أَقْدِرُ،: je peux
    fr: Car Tu peux et je ne peux pas,
  - words:
      - وَتَعْلَمُ: et Tu sais
      - وَلَا: et ne… pas
      - أَعْلَمُ،: je sais
    fr: Tu sais et je ne sais pas,
  - words:
      - وَأَنْتَ: et Tu es
      - عَلَّامُ: le parfait Connaisseur
      - الْغُيُوبِ.: des choses cachées
    fr: et Tu connais parfaitement les choses cachées.
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنْ: si
      - كُنْتَ: Tu es (auxiliaire)
      - تَعْلَمُ: Tu sais
      - أَنَّ: que
      - هَذَا: cette
      - الْأَمْرَ: affaire
    fr: Ô Allah, si Tu sais que cette affaire
  - words:
      - خَيْرٌ: est un bien
      - لِي: pour moi
      - فِي: dans
      - دِينِي: ma religion
      - وَمَعَاشِي: et ma vie d’ici-bas
      - وَعَاقِبَةِ: et l’issue
      - أَمْرِي،: de ma destinée
    fr: >-
      est un bien pour moi dans ma religion, ma vie d’ici-bas et l’issue de ma destinée,
  - words:
      - فَاقْدُرْهُ: alors décrète-la
      - لِي: pour moi
      - وَيَسِّرْهُ: et rends-la facile
      - لِي،: pour moi
    fr: alors décrète-la pour moi, rends-la-moi facile,
  - words:
      - ثُمَّ: puis
      - بَارِكْ: mets la bénédiction
      - لِي: pour moi
      - فِيهِ.: en elle
    fr: puis bénis-la pour moi.
  - words:
      - وَإِنْ: et si
      - كُنْتَ: Tu es (auxiliaire)
      - تَعْلَمُ: Tu sais
      - أَنَّ: que
      - هَذَا: cette
      - الْأَمْرَ: affaire
    fr: Et si Tu sais que cette affaire
  - words:
      - شَرٌّ: est un mal
      - لِي: pour moi
      - فِي: dans
      - دِينِي: ma religion
      - وَمَعَاشِي: et ma vie d’ici-bas
      - وَعَاقِبَةِ: et l’issue
      - أَمْرِي،: de ma destinée
    fr: >-
      est un mal pour moi dans ma religion, ma vie d’ici-bas et l’issue de ma destinée,
  - words:
      - فَاصْرِفْهُ: alors détourne-la
      - عَنِّي: de moi
      - وَاصْرِفْنِي: et détourne-moi
      - عَنْهُ،: d’elle
    fr: alors détourne-la de moi et détourne-moi d’elle,
  - words:
      - وَاقْدُرْ: et décrète
      - لِي: pour moi
      - الْخَيْرَ: le bien
      - حَيْثُ: où que
      - كَانَ،: il soit
    fr: décrète pour moi le bien où qu’il soit,
  - words:
      - ثُمَّ: puis
      - أَرْضِنِي: rends-moi satisfait
      - بِهِ: de lui
    fr: puis fais que j’en sois satisfait.
explanation:
  ar: >-
    أخبر جابر رضي الله عنه أن النبي ﷺ كان يعلّمهم الاستخارة في الأمور كلها كما يعلّمهم السورة من
    القرآن. وأرشد ﷺ مَن همّ بأمر إلى أن يصلي ركعتين من غير الفريضة، ثم يقول هذا الدعاء. ويسمّي
    الداعي حاجته عند قوله «هذا الأمر» في الموضعين، فيذكر السفر أو الزواج أو العمل الذي يريده. وهو في
    ذلك يعترف بقصور علمه وقدرته، ويفوّض الاختيار إلى ربه. ثم يسأله الرضا بما قُدّر له، سواء تمّ
    الأمر أم صُرف عنه.
  fr: >-
    Jabir rapporte que le Prophète ﷺ leur enseignait l’istikhara, la demande du meilleur choix, pour
    toute affaire, comme il leur enseignait une sourate du Coran. Selon le hadith, celui qui
    envisage un projet accomplit deux unités de prière (rakʿa) en dehors des prières obligatoires,
    puis dit cette invocation. Aux mots « cette affaire », qui reviennent deux fois, il nomme son
    besoin : tel voyage, tel mariage, tel travail. Il reconnaît ainsi les limites de son savoir et
    de ses forces, et laisse le choix à Allah. Il demande enfin d’être satisfait de l’issue, que le
    projet aboutisse ou non.
glossary:
  - term: أَسْتَخِيرُكَ
    ar: أطلب منك أن تختار لي خير الأمرين.
    fr: >-
      Je Te demande de choisir pour moi le meilleur parti. De ce verbe vient le mot « istikhara ».
  - term: وَأَسْتَقْدِرُكَ
    ar: أطلب منك أن تجعل لي قدرة عليه.
    fr: Je Te demande la force et les moyens de l’accomplir.
  - term: عَلَّامُ الْغُيُوبِ
    ar: المحيط علمه بكل ما غاب عن الخلق.
    fr: Celui qui sait tout ce qui échappe aux créatures, y compris l’avenir.
  - term: هَذَا الْأَمْرَ
    ar: الشأن الذي تستخير فيه، وهنا تسمّي حاجتك.
    fr: >-
      Le projet sur lequel porte la demande : c’est ici qu’on le nomme.
  - term: وَعَاقِبَةِ أَمْرِي
    ar: ما يصير إليه حالي في النهاية.
    fr: Ce qu’il adviendra de moi en fin de compte, jusque dans l’au-delà.
  - term: فَاقْدُرْهُ
    ar: فاقضه لي واجعله من نصيبي.
    fr: Décrète que cette affaire se réalise et qu’elle me revienne.
explanation_audio:
  url: https://files.zadapps.info/binbaz.org.sa/fatawa/nour_3la_aldarb/nour_199/19905.mp3
  speaker:
    ar: عبد العزيز بن باز
    fr: Abd al-Aziz ibn Baz
  site: binbaz.org.sa
