id: 4
order: 4
topic: guidance
title:
  ar: تصريف القلوب
  fr: Un cœur obéissant
source:
  book_number: 1470
  narrator:
    ar: عبد الله بن عمرو بن العاص
    fr: Abdallah ibn Amr ibn al-As
  collections:
    muslim: 2654
  grade: sahih
  graded_by: [muslim]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - مُصَرِّفَ: Toi qui diriges
      - الْقُلُوبِ،: les cœurs
    fr: Ô Allah, Toi qui diriges les cœurs,
  - words:
      - صَرِّفْ: dirige
      - قُلُوبَنَا: nos cœurs
      - عَلَى: vers
      - طَاعَتِكَ: l’obéissance à Toi
    fr: dirige nos cœurs pour qu’ils T’obéissent.
explanation:
  ar: >-
    القلب لا يدوم على حال، وأمره بيد الله يوجّهه حيث يشاء. ولذلك نادى النبي ﷺ ربه بأنه مصرِّف
    القلوب، ثم سأله أن يجعل تصريفها في طاعته. وفي ذلك اعتراف بأن العبد لا يقدر على الطاعة إلا بتوفيق
    الله، فلا يغترّ بعمله. وقد جاء الدعاء بصيغة الجمع، فيشمل الداعي وإخوانه.
  fr: >-
    Le cœur ne reste jamais dans le même état, et c’est Allah qui l’oriente. Le Prophète ﷺ L’appelle
    donc par ce pouvoir même, avant de Lui demander que chaque mouvement du cœur mène à Lui obéir.
    Dire ces mots, c’est reconnaître que l’on ne fait pas le bien par ses seules forces. La demande
    est au pluriel : on la fait pour soi et pour les autres.
glossary:
  - term: مُصَرِّفَ
    ar: الذي يحوِّل القلوب من حال إلى حال، وهو منادًى حُذف منه حرف النداء.
    fr: >-
      Celui qui fait passer une chose d’un état ou d’une direction à l’autre, comme Il le veut.
  - term: عَلَى طَاعَتِكَ
    ar: أي اجعلها تنتقل من طاعة إلى طاعة ولا تخرج عنها.
    fr: >-
      Littéralement « sur Ton obéissance » : que le cœur aille d’une bonne action à l’autre sans
      quitter cette voie.
