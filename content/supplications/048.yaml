id: 48
order: 48
topic: wellbeing
title:
  ar: عند الشعور بوجع في الجسد
  fr: Quand on a mal quelque part
source:
  book_number: 905
  narrator:
    ar: عثمان بن أبي العاص
    fr: Othman ibn Abi al-As
  collections:
    ibn_majah: 3522
    muslim: 2202
  grade: sahih
  graded_by: [albani]
phrases:
  - words:
      - أَعُوذُ: je cherche refuge
      - بِعِزَّةِ: dans la puissance
      - اللَّهِ: d’Allah
      - وَقُدْرَتِهِ: et Son pouvoir
    fr: Je cherche refuge dans la puissance d’Allah et dans Son pouvoir
  - words:
      - مِنْ: contre
      - شَرِّ: le mal
      - مَا: de ce que
      - أَجِدُ: je ressens
      - وَأُحَاذِرُ: et je redoute
    fr: contre le mal de ce que je ressens et de ce que je redoute.
explanation:
  ar: >-
    شكا عثمان بن أبي العاص رضي الله عنه إلى النبي ﷺ وجعًا يجده في جسده. فعلّمه أن يضع يده على موضع
    الألم، ويقول: «بسم الله» ثلاث مرات، ثم يقول هذه الكلمات سبع مرات. وهي دعاء يدعو به المتألم
    لنفسه، فيلجأ في ضعفه إلى عزة الله وقدرته. وتشمل أمرين: الوجع الحاضر، وما يخشاه من زيادته أو
    عاقبته. وهذا لفظ ابن ماجه، ولفظ مسلم: «أعوذ بالله وقدرته».
  fr: >-
    Othman ibn Abi al-As se plaignit au Prophète ﷺ d’une douleur qu’il ressentait dans son corps. Le
    Prophète ﷺ lui apprit à poser la main sur l’endroit douloureux, à dire trois fois « Bismi llāh »
    (au nom d’Allah), puis à répéter ces mots sept fois. Celui qui souffre les dit pour lui-même et,
    dans sa faiblesse, s’abrite dans la puissance d’Allah. Ils couvrent à la fois la douleur
    présente et ce que l’on craint pour la suite. Ce texte est celui d’Ibn Majah ; chez Muslim, il
    commence par « Je cherche refuge auprès d’Allah et dans Son pouvoir ».
glossary:
  - term: بِعِزَّةِ
    ar: العزة القوة والغلبة التي لا يقهرها شيء.
    fr: La puissance souveraine, que rien ne peut vaincre.
  - term: أَجِدُ
    ar: أُحسّ به الآن من الألم.
    fr: "Littéralement « je trouve » : la douleur que j’éprouve en ce moment."
  - term: وَأُحَاذِرُ
    ar: أخاف وقوعه وأحترز منه في المستقبل.
    fr: Ce que j’appréhende, comme l’aggravation ou le retour du mal.
