id: 50
order: 50
topic: wellbeing
title:
  ar: بدلًا من تمنّي الموت
  fr: Au lieu de souhaiter la mort
source:
  book_number: 40
  narrator:
    ar: أنس بن مالك
    fr: Anas ibn Malik
  collections:
    bukhari: 5671
    muslim: 2680
  grade: sahih
  graded_by: [bukhari, muslim]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - أَحْيِنِي: garde-moi en vie
      - مَا: tant que
      - كَانَتِ: est
      - الْحَيَاةُ: la vie
      - خَيْرًا: meilleure
      - لِي،: pour moi
    fr: Ô Allah, garde-moi en vie tant que la vie est meilleure pour moi,
  - words:
      - وَتَوَفَّنِي: et rappelle-moi à Toi
      - إِذَا: quand
      - كَانَتِ: est
      - الْوَفَاةُ: la mort
      - خَيْرًا: meilleure
      - لِي: pour moi
    fr: et rappelle-moi à Toi quand la mort sera meilleure pour moi.
explanation:
  ar: >-
    نهى النبي ﷺ أن يتمنى أحد الموت لضُرّ أصابه، وعلّم مَن كان لا بد قائلًا أن يقول هذه الكلمات.
    فالمتألم لا يرى إلا شدته الحاضرة، ولا يدري ما قد يأتي بعدها من فرج وخير. ولذلك لا يختار الداعي
    لنفسه، بل يفوّض الأمر إلى الله الذي يعلم ما هو أصلح له. ويبدأ بسؤال الحياة ما دام فيها خير.
  fr: >-
    Le Prophète ﷺ a dit de ne pas souhaiter la mort à cause d’un mal dont on souffre, et a enseigné
    ces mots à celui qui ne peut s’en empêcher. Celui qui souffre ne voit que sa peine présente,
    sans savoir quel soulagement ni quel bien peuvent la suivre. Il ne décide donc pas lui-même : il
    laisse le choix à Allah, qui sait ce qui vaut mieux pour lui. Et c’est la vie qu’il demande en
    premier, aussi longtemps qu’elle est un bien.
glossary:
  - term: أَحْيِنِي
    ar: أبقِني حيًّا.
    fr: "Littéralement « fais-moi vivre » : prolonge ma vie."
  - term: مَا كَانَتِ
    ar: ما دامت، و«ما» هنا للمدة وليست للنفي.
    fr: >-
      « Aussi longtemps qu’elle est » : « mā » exprime ici la durée, et non la négation.
  - term: وَتَوَفَّنِي
    ar: اقبض روحي، وأصل التوفّي أخذ الشيء تامًّا.
    fr: >-
      « Reprends mon âme » ; le verbe signifie à l’origine recevoir une chose en entier.
