id: 18
order: 18
topic: refuge
title:
  ar: التعوّذ من الجوع والخيانة
  fr: Contre la faim et la trahison
source:
  book_number: 1485
  narrator:
    ar: أبو هريرة
    fr: Abu Hurayra
  collections:
    abu_dawud: 1547
  grade: hasan
  graded_by: [albani]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنِّي: certes, je
      - أَعُوذُ: je cherche refuge
      - بِكَ: auprès de Toi
      - مِنَ: contre
      - الْجُوعِ،: la faim
    fr: Ô Allah, je cherche refuge auprès de Toi contre la faim,
  - words:
      - فَإِنَّهُ: car elle est
      - بِئْسَ: une bien mauvaise
      - الضَّجِيعُ،: compagne de lit
    fr: car c’est une bien mauvaise compagne pour la nuit.
  - words:
      - وَأَعُوذُ: et je cherche refuge
      - بِكَ: auprès de Toi
      - مِنَ: contre
      - الْخِيَانَةِ،: la trahison
    fr: Et je cherche refuge auprès de Toi contre la trahison,
  - words:
      - فَإِنَّهَا: car elle est
      - بِئْسَتِ: une bien mauvaise
      - الْبِطَانَةُ: confidente
    fr: car c’est une bien mauvaise confidente.
explanation:
  ar: >-
    روى أبو هريرة رضي الله عنه أن النبي ﷺ كان يستعيذ من آفتين، إحداهما تُضعف البدن والأخرى تُفسد
    الخُلُق. فالجوع يلازم صاحبه حتى في فراشه، فيمنعه النوم ويشغله عن العبادة. والخيانة تستتر في
    النفس كما تستتر بطانة الثوب، فتضيع بها حقوق الله وحقوق الناس. ولذلك صوّر كلًّا منهما في صورة
    رفيق سوء لا يفارق صاحبه.
  fr: >-
    Abu Hurayra rapporte que le Prophète ﷺ cherchait refuge contre deux maux, dont l’un affaiblit le
    corps et l’autre corrompt le caractère. La faim suit celui qu’elle tient jusque dans son lit, le
    prive de sommeil et le distrait de l’adoration. La trahison se cache en soi comme la doublure
    sous le vêtement, et fait manquer à ce que l’on doit à Allah et aux gens. Toutes deux sont
    dépeintes comme une mauvaise compagnie dont on ne se défait pas.
glossary:
  - term: بِئْسَ
    ar: فعل للذم، يقابله «نِعْمَ» في المدح.
    fr: >-
      Verbe de blâme qui signifie « quel mauvais… ! ». Il revient au féminin dans la seconde phrase.
  - term: الضَّجِيعُ
    ar: من يشارك المرء فراشه ويلازمه فيه.
    fr: >-
      Celui qui partage la couche de quelqu’un ; ici, la faim qui empêche de dormir.
  - term: الْخِيَانَةِ
    ar: ضد الأمانة، وهي نقض العهد في السر.
    fr: >-
      Le contraire de la loyauté : manquer en secret à un engagement ou à une confiance reçue.
  - term: الْبِطَانَةُ
    ar: أصلها باطن الثوب، وتطلق على خاصة الرجل وعلى ما يخفيه في نفسه.
    fr: >-
      Au sens propre, la doublure d’un vêtement ; de là, les confidents d’une personne ou ce qu’elle
      cache en elle.
