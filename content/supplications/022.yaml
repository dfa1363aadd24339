id: 22
order: 22
topic: forgiveness
title:
  ar: سيد الاستغفار
  fr: La meilleure demande de pardon
source:
  book_number: 1875
  narrator:
    ar: شداد بن أوس
    fr: Shaddad ibn Aws
  collections:
    bukhari: 6306
  grade: sahih
  graded_by: [bukhari]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - أَنْتَ: Tu es
      - رَبِّي،: mon Seigneur
    fr: Ô Allah, Tu es mon Seigneur,
  - words:
      - لَا: il n’y a pas
      - إِلَهَ: de divinité
      - إِلَّا: sauf
      - أَنْتَ،: Toi
    fr: il n’y a de divinité que Toi.
  - words:
      - خَلَقْتَنِي: Tu m’as créé
      - وَأَنَا: et je suis
      - عَبْدُكَ،: Ton serviteur
    fr: Tu m’as créé et je suis Ton serviteur,
  - words:
      - وَأَنَا: et je suis
      - عَلَى: fidèle à
      - عَهْدِكَ: Ton pacte
      - وَوَعْدِكَ: et Ta promesse
      - مَا: autant que
      - اسْتَطَعْتُ،: je le peux
    fr: et je reste fidèle à Ton pacte et à Ta promesse autant que je le peux.
  - words:
      - أَعُوذُ: je cherche refuge
      - بِكَ: auprès de Toi
      - مِنْ: contre
      - شَرِّ: le mal
      - مَا: de ce que
      - صَنَعْتُ،: j’ai commis
    fr: Je cherche refuge auprès de Toi contre le mal de ce que j’ai commis.
  - words:
      - أَبُوءُ: je reconnais
      - لَكَ: devant Toi
      - بِنِعْمَتِكَ: Ton bienfait
      - عَلَيَّ،: envers moi
    fr: Je reconnais devant Toi Tes bienfaits envers moi,
  - words:
      - وَأَبُوءُ: et je reconnais
      - بِذَنْبِي،: mon péché
      - فَاغْفِرْ: pardonne donc
      - لِي،: à moi
    fr: et je reconnais mon péché. Pardonne-moi donc,
  - words:
      - فَإِنَّهُ: car, en vérité
      - لَا: nul ne
      - يَغْفِرُ: pardonne
      - الذُّنُوبَ: les péchés
      - إِلَّا: sauf
      - أَنْتَ: Toi
    fr: car nul ne pardonne les péchés, sauf Toi.
explanation:
  ar: >-
    سمّى النبي ﷺ هذا الدعاء سيد الاستغفار، أي أفضل صيغه وأجمعها. ففيه يُقرّ العبد لله بالربوبية
    والوحدانية، ويجدّد عهده معه، ويعترف بنعمته وبذنبه، ثم يسأله المغفرة. وأخبر ﷺ أن من قاله في
    النهار موقنًا به فمات قبل أن يمسي فهو من أهل الجنة. وكذلك من قاله في الليل موقنًا به فمات قبل أن
    يصبح.
  fr: >-
    Le Prophète ﷺ a appelé cette invocation « sayyid al-istighfar », c’est-à-dire la meilleure des
    demandes de pardon. Avant la demande elle-même, on y reconnaît Allah pour unique Seigneur, on
    renouvelle son engagement envers Lui, et l’on admet tout à la fois Ses bienfaits et les fautes
    que l’on a commises. Selon le hadith, celui qui la dit le jour avec certitude et meurt avant le
    soir est parmi les gens du Paradis. Il en va de même de celui qui la dit la nuit avec certitude
    et meurt avant le matin.
glossary:
  - term: عَهْدِكَ
    ar: ما عاهدتك عليه من الإيمان بك وإخلاص الطاعة لك.
    fr: L’engagement pris envers Allah de croire en Lui et de Lui obéir.
  - term: وَوَعْدِكَ
    ar: ما وعدت به أهل طاعتك من الثواب، فأنا مصدِّق به.
    fr: >-
      La récompense qu’Allah a promise à ceux qui tiennent cet engagement, et à laquelle je crois.
  - term: مَا اسْتَطَعْتُ
    ar: قدر طاقتي، وفيه اعتراف بالعجز عن أداء حق الله كاملًا.
    fr: >-
      Dans la mesure de mes forces : on admet ne pas pouvoir rendre à Allah tout ce qui Lui est dû.
  - term: أَبُوءُ
    ar: أعترف وأُقرّ.
    fr: >-
      Je reconnais et j’assume. Le même verbe sert pour le bienfait reçu et pour la faute commise.
