id: 43
order: 43
topic: daily
title:
  ar: عند لُبس ثوب جديد
  fr: Pour un vêtement neuf
source:
  book_number: 813
  narrator:
    ar: أبو سعيد الخدري
    fr: Abu Said al-Khudri
  collections:
    tirmidhi: 1767
    abu_dawud: 4020
  grade: sahih
  graded_by: [albani]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - لَكَ: à Toi
      - الْحَمْدُ،: la louange
      - أَنْتَ: c’est Toi qui
      - كَسَوْتَنِيهِ،: m’en as vêtu
    fr: "Ô Allah, à Toi la louange : c’est Toi qui m’en as vêtu."
  - words:
      - أَسْأَلُكَ: je Te demande
      - خَيْرَهُ: son bien
      - وَخَيْرَ: et le bien
      - مَا: de ce que
      - صُنِعَ: il a été fait
      - لَهُ،: pour cela
    fr: Je Te demande son bien et le bien de ce pour quoi il a été fait,
  - words:
      - وَأَعُوذُ: et je cherche refuge
      - بِكَ: auprès de Toi
      - مِنْ: contre
      - شَرِّهِ: son mal
    fr: et je cherche refuge auprès de Toi contre son mal
  - words:
      - وَشَرِّ: et le mal
      - مَا: de ce que
      - صُنِعَ: il a été fait
      - لَهُ: pour cela
    fr: et le mal de ce pour quoi il a été fait.
explanation:
  ar: >-
    كان النبي ﷺ إذا لبس ثوبًا جديدًا سمّاه باسمه، عمامةً أو قميصًا أو رداءً، ثم قال هذا الدعاء. يبدأ
    اللابس بالحمد، فينسب الكسوة إلى الله الذي رزقه إياها. ثم يسأله خير الثوب ويستعيذ به من شره، لأن
    الثوب الواحد قد يكون سترًا وعونًا على الطاعة، وقد يكون سببًا للخُيَلاء والمعصية.
  fr: >-
    Quand le Prophète ﷺ étrennait un vêtement, il le désignait par son nom, turban, tunique ou
    manteau, puis disait cette invocation. On commence par la louange, en reconnaissant que cet
    habit est un don d’Allah. On en demande ensuite le bien et l’on cherche refuge contre son mal,
    car un même vêtement peut couvrir et aider à bien agir, ou nourrir la vanité.
glossary:
  - term: كَسَوْتَنِيهِ
    ar: ألبستني إياه، والهاء تعود على الثوب.
    fr: >-
      Un seul mot pour « Tu m’as vêtu de lui » ; le pronom final désigne le vêtement.
  - term: خَيْرَهُ
    ar: نفعه وبقاءه ونقاءه.
    fr: "Le bien du vêtement lui-même : qu’il soit utile, propre et durable."
  - term: مَا صُنِعَ لَهُ
    ar: >-
      ما يُستعمل فيه؛ فخيره الستر والوقاية من الحر والبرد، وشره الفخر والمعصية.
    fr: >-
      L’usage qu’on en fait : en bien, se couvrir et se protéger du chaud ou du froid ; en mal,
      parader ou pécher.
