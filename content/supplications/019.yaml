id: 19
order: 19
topic: wellbeing
title:
  ar: دعاء قضاء الديون
  fr: Pour s’acquitter d’une dette
source:
  book_number: 1486
  narrator:
    ar: علي بن أبي طالب
    fr: Ali ibn Abi Talib
  collections:
    tirmidhi: 3563
  grade: hasan
  graded_by: [albani]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - اكْفِنِي: donne-moi assez
      - بِحَلَالِكَ: par ce que Tu as permis
      - عَنْ: pour me passer de
      - حَرَامِكَ،: ce que Tu as interdit
    fr: >-
      Ô Allah, accorde-moi assez de ce que Tu as permis pour me passer de ce que Tu as interdit,
  - words:
      - وَأَغْنِنِي: et enrichis-moi
      - بِفَضْلِكَ: par Ta grâce
      - عَمَّنْ: pour me passer de quiconque
      - سِوَاكَ: autre que Toi
    fr: et, par Ta grâce, rends-moi indépendant de tout autre que Toi.
explanation:
  ar: >-
    جاء إلى عليّ رضي الله عنه عبد مُكاتَب عجز عن أداء المال الذي يُعتَق به، فسأله العون. فعلّمه عليّ
    هذه الكلمات التي تعلّمها من النبي ﷺ، وأخبره أنه لو كان عليه مثل جبل دَينًا لأدّاه الله عنه.
    وفيها سؤال الكفاية من الحلال، حتى لا تدفع الحاجة صاحبها إلى الحرام. وفيها سؤال الغنى بفضل الله،
    حتى لا يَذِلّ لأحد من الخلق.
  fr: >-
    Un esclave qui ne parvenait plus à payer le prix convenu de sa liberté vint demander de l’aide à
    Ali. Celui-ci lui apprit ces mots, qu’il tenait du Prophète ﷺ, en lui disant que, sa dette
    fût-elle grande comme une montagne, Allah l’acquitterait pour lui. On y demande assez de
    ressources licites pour que le besoin ne pousse jamais vers l’interdit. On y demande aussi de ne
    dépendre que de la grâce d’Allah, sans avoir à s’abaisser devant personne.
glossary:
  - term: اكْفِنِي
    ar: أعطني ما يكفيني ويسدّ حاجتي.
    fr: Donne-moi ce qui suffit à couvrir mes besoins.
  - term: بِحَلَالِكَ
    ar: بما أحللته من الرزق والكسب.
    fr: Par les biens et les gains que Tu as rendus licites.
  - term: بِفَضْلِكَ
    ar: بعطائك وإحسانك.
    fr: Par Ta générosité, qui donne au-delà de ce que l’on mérite.
  - term: عَمَّنْ سِوَاكَ
    ar: عن كل أحد غيرك، و«عمَّن» أصلها «عَنْ مَنْ».
    fr: >-
      « De tout autre que Toi ». Le premier mot est la contraction de « ʿan » (de) et de « man »
      (quiconque).
