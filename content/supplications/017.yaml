id: 17
order: 17
topic: refuge
title:
  ar: التعوّذ من سيئ الأسقام
  fr: Contre les maladies graves
source:
  book_number: 1484
  narrator:
    ar: أنس بن مالك
    fr: Anas ibn Malik
  collections:
    abu_dawud: 1554
  grade: sahih
  graded_by: [albani]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنِّي: certes, je
      - أَعُوذُ: je cherche refuge
      - بِكَ: auprès de Toi
    fr: Ô Allah, je cherche refuge auprès de Toi
  - words:
      - مِنَ: contre
      - الْبَرَصِ: le vitiligo
      - وَالْجُنُونِ: et la folie
      - وَالْجُذَامِ،: et la lèpre
    fr: contre le vitiligo, la folie, la lèpre
  - words:
      - وَسَيِّئِ: et les plus mauvaises
      - الْأَسْقَامِ: des maladies
    fr: et les maladies graves.
explanation:
  ar: >-
    روى أنس رضي الله عنه أن النبي ﷺ كان يستعيذ بالله من هذه الأمراض. فسمّى ثلاثة منها يطول أمدها،
    وتغيّر البدن أو تذهب بالعقل، وكثيرًا ما كانت تعزل صاحبها عن الناس. ثم عمّ كل مرض شديد، فدخل فيه
    ما عُرف في زمانه وما لم يُعرف. وليس في الدعاء عيب على من ابتُلي بشيء منها، وإنما هو سؤال للعافية
    مما يشقّ الصبر عليه.
  fr: >-
    Anas rapporte que le Prophète ﷺ demandait à Allah de le protéger de ces maladies. Les trois
    qu’il nomme durent longtemps, marquent le corps ou atteignent la raison, et isolaient souvent
    ceux qui en souffraient. Les derniers mots étendent la demande à toute maladie grave, connue ou
    non à son époque. Il n’y a là aucun blâme pour les malades : on demande que ce qui est lourd à
    porter nous soit épargné.
glossary:
  - term: الْبَرَصِ
    ar: داء يظهر منه بياض في الجلد.
    fr: >-
      Une affection qui couvre la peau de taches blanches, parfois traduite par « lèpre blanche ».
  - term: وَالْجُنُونِ
    ar: ذهاب العقل.
    fr: La perte de la raison.
  - term: وَالْجُذَامِ
    ar: داء تتآكل منه الأعضاء وتتشوه.
    fr: La lèpre proprement dite, qui ronge et déforme les membres.
  - term: وَسَيِّئِ الْأَسْقَامِ
    ar: الأمراض الشديدة أو المزمنة، والأسقام جمع سَقَم وهو المرض.
    fr: >-
      Les maladies lourdes ou chroniques, par opposition aux maux légers et passagers.
