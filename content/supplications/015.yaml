id: 15
order: 15
topic: refuge
title:
  ar: منكرات الأخلاق والأهواء
  fr: Mauvaises mœurs et passions
source:
  book_number: 1482
  narrator:
    ar: قطبة بن مالك
    fr: Qutba ibn Malik
  collections:
    tirmidhi: 3591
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
      - مِنْ: contre
      - مُنْكَرَاتِ: ce qui est blâmable
      - الْأَخْلَاقِ: dans les mœurs
      - وَالْأَعْمَالِ: et les actes
      - وَالْأَهْوَاءِ: et les passions
    fr: contre les mœurs, les actes et les passions blâmables.
explanation:
  ar: >-
    نقل قُطبة بن مالك رضي الله عنه هذه الاستعاذة عن النبي ﷺ. وهي تتناول ثلاثة جوانب من الإنسان: ما
    طُبع عليه من خُلُق، وما يصدر عنه من عمل، وما تميل إليه نفسه من هوًى. ولما كان في كل منها حَسَن
    وقبيح، خُصّ المنكر منها بالاستعاذة. فمن دعا بها فقد سأل الله صلاح باطنه وظاهره معًا.
  fr: >-
    Qutba ibn Malik a transmis cette demande de protection du Prophète ﷺ. Elle porte sur trois
    aspects de la personne : son caractère, ses actes et ses penchants. Chacun peut être bon ou
    mauvais, et l’on ne cherche refuge que contre sa part blâmable. C’est demander d’être droit
    au-dedans comme au-dehors.
glossary:
  - term: مُنْكَرَاتِ
    ar: جمع منكر، وهو ما يستقبحه الشرع والفطرة السليمة.
    fr: >-
      Ce que la religion et une conscience saine réprouvent. Le mot porte sur les trois noms qui
      suivent.
  - term: الْأَخْلَاقِ
    ar: الطباع والسجايا، ومن منكراتها الكِبْر والحسد.
    fr: Les traits de caractère ; l’orgueil et l’envie sont parmi les mauvais.
  - term: وَالْأَهْوَاءِ
    ar: جمع هوى، وهو ميل النفس إلى ما تشتهيه من رغبة أو رأي.
    fr: >-
      Les désirs et les opinions que l’on suit parce qu’ils plaisent, sans se demander s’ils sont
      justes.
