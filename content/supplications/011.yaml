id: 11
order: 11
topic: refuge
title:
  ar: التعوّذ من زوال النعمة
  fr: Ne pas perdre les bienfaits
source:
  book_number: 1478
  narrator:
    ar: عبد الله بن عمر
    fr: Abdallah ibn Omar
  collections:
    muslim: 2739
  grade: sahih
  graded_by: [muslim]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنِّي: certes, je
      - أَعُوذُ: je cherche refuge
      - بِكَ: auprès de Toi
      - مِنْ: contre
      - زَوَالِ: la disparition
      - نِعْمَتِكَ،: de Ton bienfait
    fr: >-
      Ô Allah, je cherche refuge auprès de Toi contre la disparition de Tes bienfaits,
  - words:
      - وَتَحَوُّلِ: et l’altération
      - عَافِيَتِكَ،: du bien-être que Tu accordes
    fr: l’altération du bien-être que Tu accordes,
  - words:
      - وَفُجَاءَةِ: et la soudaineté
      - نِقْمَتِكَ،: de Ta punition
    fr: la soudaineté de Ta punition
  - words:
      - وَجَمِيعِ: et toute
      - سَخَطِكَ: Ta colère
    fr: et toute forme de Ta colère.
explanation:
  ar: >-
    ذكر ابن عمر رضي الله عنهما أن هذا كان من دعاء النبي ﷺ. وهو دعاء من يعلم أن ما به من نعمة وعافية
    فمن الله، وأنه لا يدوم إلا بحفظه. وخصّ العقوبة المفاجئة بالذكر لأنها لا تترك لصاحبها مهلة
    للتوبة. ثم عمّ في آخره، فاستعاذ من كل ما يُسخط الله.
  fr: >-
    Ibn Omar cite ces mots parmi les invocations du Prophète ﷺ. Ce sont ceux de quelqu’un qui sait
    que ses bienfaits et sa santé viennent d’Allah et ne durent que par Lui. La punition soudaine
    est nommée à part, car elle ne laisse pas le temps de se repentir. La dernière demande englobe
    les autres : être tenu à l’écart de tout ce qui déplaît à Allah.
glossary:
  - term: زَوَالِ نِعْمَتِكَ
    ar: ذهاب نعم الدين والدنيا، والمفرد هنا يعمّ النعم كلها.
    fr: >-
      La perte des dons d’Allah, spirituels ou matériels. Le singulier arabe les désigne tous.
  - term: وَتَحَوُّلِ عَافِيَتِكَ
    ar: تبدُّل الصحة مرضًا والسلامة بلاءً.
    fr: Le passage de la santé à la maladie, ou de la sécurité au malheur.
  - term: وَفُجَاءَةِ نِقْمَتِكَ
    ar: مجيء عقوبتك بغتة من غير مقدمات.
    fr: Une sanction qui survient à l’improviste, sans signe avant-coureur.
  - term: سَخَطِكَ
    ar: غضبك، والمراد كل ما يؤدي إليه.
    fr: >-
      Le contraire de Ton agrément, et par extension tout ce qui provoque Ta colère.
