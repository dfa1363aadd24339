id: 7
order: 7
topic: refuge
title:
  ar: التعوّذ من العجز والكسل والجبن
  fr: Incapacité, paresse et lâcheté
source:
  book_number: 1474
  narrator:
    ar: أنس بن مالك
    fr: Anas ibn Malik
  collections:
    bukhari: 6367
    muslim: 2706
  grade: sahih
  graded_by: [bukhari, muslim]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنِّي: certes, je
      - أَعُوذُ: je cherche refuge
      - بِكَ: auprès de Toi
      - مِنَ: contre
      - الْعَجْزِ: l’incapacité
      - وَالْكَسَلِ،: et la paresse
    fr: Ô Allah, je cherche refuge auprès de Toi contre l’incapacité et la paresse,
  - words:
      - وَالْجُبْنِ: et la lâcheté
      - وَالْهَرَمِ: et la décrépitude
      - وَالْبُخْلِ،: et l’avarice
    fr: la lâcheté, la décrépitude et l’avarice.
  - words:
      - وَأَعُوذُ: et je cherche refuge
      - بِكَ: auprès de Toi
      - مِنْ: contre
      - عَذَابِ: le châtiment
      - الْقَبْرِ،: de la tombe
    fr: Je cherche refuge auprès de Toi contre le châtiment de la tombe,
  - words:
      - وَأَعُوذُ: et je cherche refuge
      - بِكَ: auprès de Toi
      - مِنْ: contre
      - فِتْنَةِ: l’épreuve
      - الْمَحْيَا: de la vie
      - وَالْمَمَاتِ: et de la mort
    fr: et je cherche refuge auprès de Toi contre l’épreuve de la vie et de la mort.
explanation:
  ar: >-
    كان النبي ﷺ يستعيذ بالله من خمس آفات تَقعُد بالإنسان عن الخير. فالعجز والهرم يسلبانه القدرة،
    والكسل يسلبه الهمة، والجبن يمنعه أن ينفع بنفسه، والبخل يمنعه أن ينفع بماله. ثم استعاذ من عذاب
    القبر، ومن الفتن التي تعرض للعبد في حياته وعند موته. وزادت رواية أخرى الاستعاذة من ثِقَل الديون
    وغلبة الرجال.
  fr: >-
    Le Prophète ﷺ demandait protection contre cinq maux qui empêchent de faire le bien. L’incapacité
    et la décrépitude en ôtent la force, la paresse en ôte l’envie ; la lâcheté retient de donner de
    sa personne, et l’avarice de donner de ses biens. L’invocation s’étend ensuite à la tombe et aux
    épreuves qui menacent la foi, durant la vie comme à l’heure de la mort. Une autre version y
    ajoute le poids des dettes et la domination des hommes.
glossary:
  - term: الْعَجْزِ
    ar: عدم القدرة على فعل الخير.
    fr: Vouloir agir sans le pouvoir.
  - term: وَالْكَسَلِ
    ar: التثاقل عن الخير مع القدرة عليه.
    fr: Pouvoir agir sans en avoir la volonté.
  - term: وَالْهَرَمِ
    ar: أقصى الكِبَر الذي تضعف معه القوة والعقل.
    fr: >-
      L’extrême vieillesse, quand le corps et l’esprit déclinent, et non le simple fait de vivre
      longtemps.
  - term: فِتْنَةِ الْمَحْيَا وَالْمَمَاتِ
    ar: ما يُمتحَن به العبد في حياته من الشهوات والشبهات، وعند احتضاره وفي قبره.
    fr: >-
      Ce qui met la foi à l’épreuve : les désirs et les doutes durant la vie, puis l’agonie et
      l’interrogatoire de la tombe.
