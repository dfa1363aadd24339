id: 35
order: 35
topic: prayer
title:
  ar: الاستعاذة من خمس دُبُر الصلاة
  fr: "En fin de prière : cinq périls"
source:
  book_number: 1421
  narrator:
    ar: سعد بن أبي وقاص
    fr: Saad ibn Abi Waqqas
  collections:
    bukhari: 2822
  grade: sahih
  graded_by: [bukhari]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - إِنِّي: certes, je
      - أَعُوذُ: je cherche refuge
      - بِكَ: auprès de Toi
      - مِنَ: contre
      - الْجُبْنِ: la lâcheté
      - وَالْبُخْلِ،: et l’avarice
    fr: >-
      Ô Allah, je cherche refuge auprès de Toi contre la lâcheté et l’avarice,
  - words:
      - وَأَعُوذُ: et je cherche refuge
      - بِكَ: auprès de Toi
      - مِنْ: contre
      - أَنْ: le fait que
      - أُرَدَّ: je sois ramené
      - إِلَى: à
      - أَرْذَلِ: la part la plus misérable
      - الْعُمُرِ،: de la vie
    fr: >-
      je cherche refuge auprès de Toi pour ne pas être ramené à l’âge le plus misérable,
  - words:
      - وَأَعُوذُ: et je cherche refuge
      - بِكَ: auprès de Toi
      - مِنْ: contre
      - فِتْنَةِ: l’épreuve
      - الدُّنْيَا،: d’ici-bas
    fr: je cherche refuge auprès de Toi contre l’épreuve d’ici-bas,
  - words:
      - وَأَعُوذُ: et je cherche refuge
      - بِكَ: auprès de Toi
      - مِنْ: contre
      - فِتْنَةِ: l’épreuve
      - الْقَبْرِ: de la tombe
    fr: et je cherche refuge auprès de Toi contre l’épreuve de la tombe.
explanation:
  ar: >-
    روى سعد بن أبي وقاص رضي الله عنه أن النبي ﷺ كان يتعوّذ بهذه الكلمات دُبُر الصلوات. تبدأ بخُلُقين
    يمنعان صاحبهما من العطاء: فالجبان يضِنّ بنفسه، والبخيل يضِنّ بماله. ثم يستعيذ الداعي من شيخوخة
    يذهب معها العقل والقوة، لا من طول العمر نفسه، ويختم بفتنة الدنيا وفتنة القبر. وهذا لفظ «رياض
    الصالحين»، وفي رواية البخاري «عذاب القبر» مكان «فتنة القبر» مع فروق يسيرة أخرى.
  fr: >-
    Saad ibn Abi Waqqas rapporte que le Prophète ﷺ cherchait refuge par ces mots à la fin des
    prières. Ils nomment d’abord deux défauts qui empêchent de donner : le lâche ménage sa personne, l’avare ses biens. Viennent ensuite la vieillesse qui emporte la raison et les
    forces, et non la longue vie elle-même, puis l’épreuve d’ici-bas et celle de la tombe. Ce texte
    est celui du Riyad as-Salihin ; la version d’al-Bukhari en diffère légèrement et se termine par
    « le châtiment de la tombe ».
glossary:
  - term: الْجُبْنِ
    ar: ضعف القلب عن الإقدام حيث ينبغي، وضده الشجاعة.
    fr: La peur qui fait reculer quand il faudrait agir.
  - term: أَرْذَلِ الْعُمُرِ
    ar: أردؤه، وهو الهَرَم الذي يعود فيه المرء كالطفل في ضعفه وقلة فهمه.
    fr: >-
      Littéralement « le plus vil de l’âge » : la sénilité, où l’on redevient aussi dépendant qu’un
      enfant.
  - term: فِتْنَةِ الدُّنْيَا
    ar: الاغترار بزينتها والانشغال بها عن الآخرة.
    fr: Les séductions de ce monde, quand elles font oublier l’au-delà.
  - term: فِتْنَةِ الْقَبْرِ
    ar: سؤال المَلَكين للميت عن ربه ودينه ونبيه.
    fr: >-
      Les questions que deux anges posent au défunt sur son Seigneur, sa religion et son prophète.
