id: 47
order: 47
topic: wellbeing
title:
  ar: عند عيادة المريض
  fr: Au chevet d’un malade
source:
  book_number: 902
  narrator:
    ar: عائشة
    fr: Aïcha
  collections:
    bukhari: 5743
    muslim: 2191
  grade: sahih
  graded_by: [bukhari, muslim]
phrases:
  - words:
      - اللَّهُمَّ: Ô Allah
      - رَبَّ: Seigneur
      - النَّاسِ،: des hommes
      - أَذْهِبِ: dissipe
      - الْبَأْسَ،: le mal
    fr: Ô Allah, Seigneur des hommes, dissipe le mal.
  - words:
      - اشْفِ،: guéris
      - أَنْتَ: Tu es
      - الشَّافِي،: Celui qui guérit
    fr: Guéris, Tu es Celui qui guérit,
  - words:
      - لَا: il n’y a pas
      - شِفَاءَ: de guérison
      - إِلَّا: sauf
      - شِفَاؤُكَ،: Ta guérison
    fr: "il n’y a de guérison que la Tienne :"
  - words:
      - شِفَاءً: d’une guérison
      - لَا: qui ne… pas
      - يُغَادِرُ: laisse
      - سَقَمًا: de maladie
    fr: accorde une guérison qui ne laisse aucune maladie.
explanation:
  ar: >-
    أخبرت عائشة رضي الله عنها أن النبي ﷺ كان يعود المريض من أهله، فيمسح بيده اليمنى ويقول هذا
    الدعاء. يتوسّل الداعي فيه بأن الله رب الناس وأنه وحده الشافي، فالدواء والطبيب سببان لا ينفعان
    إلا بإذنه. ولا يكتفي بطلب زوال الألم، بل يسأل شفاءً تامًّا لا يبقى معه أثر للمرض ولا تعقُبه علّة
    أخرى.
  fr: >-
    Aïcha rapporte que le Prophète ﷺ, lorsqu’il visitait un malade de sa famille, passait sur lui sa
    main droite en disant cette invocation. On s’y adresse à Allah comme au Seigneur de tous et au
    seul qui guérisse : le remède et le médecin sont des moyens, qui agissent par Sa permission. On
    ne demande pas seulement que la douleur cesse, mais une guérison complète, sans séquelle ni
    autre maladie.
glossary:
  - term: الْبَأْسَ
    ar: الشدة، والمراد هنا ألم المرض.
    fr: "Ce qui est dur à supporter : ici, la souffrance due à la maladie."
  - term: الشَّافِي
    ar: الذي يُبرئ من الأمراض ويهب العافية.
    fr: Celui qui ôte la maladie et rend la santé.
  - term: لَا يُغَادِرُ
    ar: لا يترك ولا يُبقي.
    fr: >-
      « Ne laisse pas derrière elle » : rien ne subsiste après cette guérison.
  - term: سَقَمًا
    ar: مرضًا، وجاء نكرة بعد النفي ليعمّ كل مرض.
    fr: Une maladie, quelle qu’elle soit, même légère.
