id: 37
order: 37
topic: daily
title:
  ar: الاستعاذة من شر النفس والشيطان
  fr: Contre soi-même et contre Satan
source:
  book_number: 1454
  narrator:
    ar: أبو هريرة
    fr: Abu Hurayra
  collections:
    abu_dawud: 5067
    tirmidhi: 3392
  grade: sahih
  graded_by: [albani]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - فَاطِرَ: Créateur
      - السَّمَاوَاتِ: des cieux
      - وَالْأَرْضِ،: et de la terre
    fr: Ô Allah, Créateur des cieux et de la terre,
  - words:
      - عَالِمَ: Toi qui connais
      - الْغَيْبِ: l’invisible
      - وَالشَّهَادَةِ،: et le visible
    fr: Toi qui connais l’invisible et le visible,
  - words:
      - رَبَّ: Seigneur
      - كُلِّ: de toute
      - شَيْءٍ: chose
      - وَمَلِيكَهُ،: et son Souverain
    fr: Seigneur et Souverain de toute chose,
  - words:
      - أَشْهَدُ: j’atteste
      - أَنْ: que
      - لَا: il n’y a pas
      - إِلَهَ: de divinité
      - إِلَّا: sauf
      - أَنْتَ،: Toi
    fr: j’atteste qu’il n’y a de divinité que Toi.
  - words:
      - أَعُوذُ: je cherche refuge
      - بِكَ: auprès de Toi
      - مِنْ: contre
      - شَرِّ: le mal
      - نَفْسِي،: de mon âme
    fr: Je cherche refuge auprès de Toi contre le mal de mon âme,
  - words:
      - وَشَرِّ: et le mal
      - الشَّيْطَانِ: de Satan
      - وَشِرْكِهِ: et son appel à l’idolâtrie
    fr: >-
      et contre le mal de Satan et son appel à T’associer d’autres divinités.
explanation:
  ar: >-
    طلب أبو بكر الصدّيق رضي الله عنه من النبي ﷺ كلمات يقولها إذا أصبح وإذا أمسى، فعلّمه هذا الدعاء،
    وأوصاه أن يقوله في الصباح وفي المساء وإذا أخذ مضجعه. يبدأ بالثناء على الله بخلقه وعلمه ومُلكه،
    ثم بالشهادة له بالوحدانية. وبعد ذلك يأتي الطلب، وهو الحماية من مصدرين للشر: النفس من داخل
    الإنسان، والشيطان من خارجه.
  fr: >-
    Abu Bakr as-Siddiq demanda au Prophète ﷺ des paroles à dire matin et soir. Le Prophète ﷺ lui
    enseigna celles-ci et lui recommanda de les dire le matin, le soir et au moment de se coucher.
    Elles louent d’abord Allah pour Sa création, Sa science et Sa souveraineté, puis attestent Son
    unicité. La demande ne vient qu’ensuite : être protégé de deux sources du mal, l’âme au-dedans
    et Satan au-dehors.
glossary:
  - term: فَاطِرَ
    ar: الخالق المبدع على غير مثال سابق.
    fr: Celui qui crée pour la première fois, sans aucun modèle.
  - term: الْغَيْبِ وَالشَّهَادَةِ
    ar: ما غاب عن الخلق وما يشاهدونه.
    fr: Ce qui échappe aux créatures et ce dont elles sont témoins.
  - term: وَمَلِيكَهُ
    ar: مالكه والمتصرف فيه، وهي صيغة مبالغة.
    fr: >-
      Forme intensive de « roi » : Celui qui possède toute chose et en dispose.
  - term: وَشِرْكِهِ
    ar: >-
      ما يدعو إليه من الإشراك بالله، ورُوي «وشَرَكِه» بفتح الشين والراء بمعنى حبائله ومصايده.
    fr: >-
      Le shirk auquel Satan pousse : donner des associés à Allah. Une autre lecture, « wa-sharakih
      », signifie « ses pièges ».
