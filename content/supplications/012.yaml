id: 12
order: 12
topic: refuge
title:
  ar: تقوى النفس وتزكيتها
  fr: Une âme pieuse et purifiée
source:
  book_number: 1479
  narrator:
    ar: زيد بن أرقم
    fr: Zayd ibn Arqam
  collections:
    muslim: 2722
  grade: sahih
  graded_by: [muslim]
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
      - وَالْبُخْلِ: et l’avarice
      - وَالْهَرَمِ،: et la décrépitude
      - وَعَذَابِ: et le châtiment
      - الْقَبْرِ.: de la tombe
    fr: l’avarice, la décrépitude et le châtiment de la tombe.
  - words:
      - اللَّهُمَّ: Ô Allah
      - آتِ: accorde
      - نَفْسِي: à mon âme
      - تَقْوَاهَا،: sa piété
    fr: Ô Allah, accorde à mon âme sa piété
  - words:
      - وَزَكِّهَا،: et purifie-la
      - أَنْتَ: Tu es
      - خَيْرُ: le meilleur
      - مَنْ: qui
      - زَكَّاهَا،: la purifie
    fr: "et purifie-la : nul ne la purifie mieux que Toi."
  - words:
      - أَنْتَ: Tu es
      - وَلِيُّهَا: son Protecteur
      - وَمَوْلَاهَا.: et son Maître
    fr: Tu es son Protecteur et son Maître.
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنِّي: certes, je
      - أَعُوذُ: je cherche refuge
      - بِكَ: auprès de Toi
    fr: Ô Allah, je cherche refuge auprès de Toi
  - words:
      - مِنْ: contre
      - عِلْمٍ: un savoir
      - لَا: qui ne… pas
      - يَنْفَعُ،: profite
    fr: contre un savoir qui ne profite pas,
  - words:
      - وَمِنْ: et contre
      - قَلْبٍ: un cœur
      - لَا: qui ne… pas
      - يَخْشَعُ،: se recueille
    fr: contre un cœur qui ne se recueille pas,
  - words:
      - وَمِنْ: et contre
      - نَفْسٍ: une âme
      - لَا: qui ne… pas
      - تَشْبَعُ،: se rassasie
    fr: contre une âme qui ne se rassasie pas
  - words:
      - وَمِنْ: et contre
      - دَعْوَةٍ: une invocation
      - لَا: ne… pas
      - يُسْتَجَابُ: il est répondu
      - لَهَا: à elle
    fr: et contre une invocation qui n’est pas exaucée.
explanation:
  ar: >-
    روى زيد بن أرقم رضي الله عنه هذا الدعاء عن النبي ﷺ، وهو ثلاثة مقاطع يبدأ كل منها بقوله «اللهم».
    الأول استعاذة مما يعوق عن العمل ومن عذاب القبر. والثاني لُبّ الدعاء، وفيه سؤال التقوى وطهارة
    النفس ممن يملكها ويتولى أمرها. والثالث استعاذة من أربعة أشياء فقدت ثمرتها: علم بلا نفع، وقلب بلا
    خشوع، ونفس بلا قناعة، ودعاء بلا إجابة.
  fr: >-
    Cette invocation du Prophète ﷺ, rapportée par Zayd ibn Arqam, compte trois parties qui
    commencent chacune par « Ô Allah ». La première demande protection contre ce qui empêche d’agir
    et contre le châtiment de la tombe. La deuxième en est le centre : on demande la piété et la
    pureté de l’âme à Celui à qui elle appartient. La troisième écarte quatre choses privées de leur
    fruit : le savoir sans profit, le cœur sans recueillement, l’âme sans contentement et
    l’invocation sans réponse.
glossary:
  - term: وَالْهَرَمِ
    ar: الشيخوخة التي يذهب معها النشاط والإدراك.
    fr: Le très grand âge, lorsqu’il ôte les forces et la lucidité.
  - term: وَزَكِّهَا
    ar: طهِّرها من الذنوب ورديء الأخلاق، ونمِّها بالطاعة.
    fr: >-
      Le verbe signifie à la fois purifier et faire croître : ôte ses défauts et fais grandir ses
      qualités.
  - term: وَلِيُّهَا وَمَوْلَاهَا
    ar: ناصرها والقائم بأمرها، ومالكها وسيدها.
    fr: >-
      Deux mots de même racine : Celui qui veille sur elle, et Celui à qui elle appartient.
  - term: عِلْمٍ لَا يَنْفَعُ
    ar: علم لا يعمل به صاحبه، أو لا خير فيه.
    fr: Un savoir que l’on ne met pas en pratique, ou qui n’apporte aucun bien.
  - term: يَخْشَعُ
    ar: يلين ويخضع لله ويسكن لذكره.
    fr: Se faire humble et s’apaiser devant Allah, à l’opposé du cœur endurci.
  - term: لَا تَشْبَعُ
    ar: لا تقنع بما آتاها الله، ولا تكفّ عن الحرص.
    fr: Se dit d’une âme avide, qui veut toujours plus que ce qu’elle a reçu.
