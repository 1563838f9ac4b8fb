import type { ObservanceKey } from '@/lib/rules';

/** Why each day is kept and what is done, in two or three sentences that state only what is widely held. */
export const observanceAccounts: Record<ObservanceKey, string> = {
  'chaitra-navratri':
    'Nine spring days of worship for the nine forms of Durga begin, and with them the lunar new year. A kalash is set up, barley is sown beside it, and many fast until Ram Navami.',
  'gudi-padwa':
    'The lunar new year, on which Brahma is said to have begun creation. Homes in Maharashtra raise a gudi, a staff with bright cloth, neem and an upturned pot. In the south it is Ugadi, and the new almanac is read aloud.',
  gangaur:
    'Women worship Gauri and Shiva, as Gangaur and Isar, for a long and happy marriage. Their images are dressed, sung to and carried in procession to water, above all in Rajasthan.',
  'chaiti-nahay-khay':
    'The spring Chhath begins with a bath and a cleaned home. The devotee takes the vow, and eats one plain meal of rice, gram dal and bottle gourd, without onion or garlic.',
  'chaiti-kharna':
    'On the second day of the spring Chhath, the devotee fasts until sunset, then offers and eats jaggery kheer and roti. The fast of about 36 hours without water follows.',
  'chaiti-chhath':
    'The spring Chhath honours the Sun and Chhathi Maiya over four days, as in Kartik. The devotee fasts without water, and offers arghya to the setting Sun this evening, with thekua and fruit in a bamboo soop. Reach the ghat well before sunset.',
  'chaiti-usha-arghya':
    'The spring Chhath ends at the ghat, with arghya to the rising Sun. The devotee then breaks the fast, and thekua and fruit are shared as prasad.',
  'chaitra-durga-ashtami':
    'The eighth day of the spring Navratri belongs to Mahagauri. Many families hold a havan, and honour young girls as the Goddess with a meal of halwa, puri and chana.',
  'ram-navami':
    'Shri Ram was born in Ayodhya at midday on this tithi. Devotees fast, read the Ramcharitmanas or the Ramayana, and greet the birth with aarti at noon. It is also the last day of Chaitra Navratri.',
  'mahavir-jayanti':
    'Jains celebrate the birth of Mahavir, the twenty-fourth Tirthankara, who taught non-violence toward all living things. His image is bathed and taken in procession, and people give in charity.',
  'hanuman-jayanti':
    'The birth of Hanuman, Shri Ram’s great devotee, as most of north India keeps it. People offer sindoor and laddus, and recite the Hanuman Chalisa and the Sundarkand.',
  'parashuram-jayanti':
    'The birth of Parashuram, the sixth avatar of Vishnu and son of Jamadagni and Renuka. Devotees worship him in the evening, and many towns hold processions.',
  'akshaya-tritiya':
    'Akshaya means undying: what is given or begun on this day is held never to fade. People worship Vishnu and Lakshmi, give water pots and grain, and buy gold or start new work.',
  'ganga-saptami':
    'The Ganga is said to have been born again on this day, when the sage Jahnu released her; hence her name Jahnavi. Devotees bathe in the river, worship her and float lamps.',
  'sita-navami':
    'Sita appeared on this day, found in a furrow as King Janak ploughed. She is worshipped with Shri Ram, and many married women fast for their family’s well-being.',
  'narasimha-jayanti':
    'Vishnu appeared at dusk as Narasimha, half man and half lion, to save Prahlad from Hiranyakashipu. Devotees fast through the day and worship him around sunset.',
  'buddha-purnima':
    'This full moon remembers the Buddha’s birth, his awakening and his passing. Buddhists offer flowers and lamps, hear his teaching and give alms, at Bodh Gaya and Sarnath above all.',
  'vat-savitri':
    'Savitri won back her husband Satyavan’s life from Yama beneath a banyan. Married women fast for their husbands’ long life, wind thread around the tree and hear her story.',
  'shani-jayanti':
    'The birth of Shani, son of the Sun and Chhaya, who gives each the fruit of their deeds. Devotees offer mustard or sesame oil, light a lamp and give black sesame to those in need.',
  'ganga-dussehra':
    'The Ganga came down to earth on this day, in answer to Bhagirath’s penance. A bath in her water is held to wash away ten kinds of sin, and people give water, fans and summer fruit.',
  'vat-purnima':
    'Maharashtra, Gujarat and Goa keep Savitri’s vrat on this full moon, a fortnight after the north. Married women fast for their husbands’ long life, and tie thread around a banyan.',
  'kabir-jayanti':
    'Remembers Kabir, the weaver and poet-saint of Kashi, who taught devotion beyond caste and creed. His couplets are sung at gatherings, and meals are shared.',
  'rath-yatra':
    'Jagannath, Balabhadra and Subhadra ride from their temple in Puri to the Gundicha temple. Devotees pull the three great chariots by rope, and many other towns hold their own procession.',
  'guru-purnima':
    'The birthday of Vyasa, who arranged the Vedas, is the day for honouring every teacher. Disciples visit their guru, offer worship and gifts, and ask a blessing.',
  'sawan-shivaratri':
    'The Shivaratri of the rains falls in the month dearest to Shiva. Kanwar pilgrims pour the Ganga water that they have carried over the Shivling, and devotees fast and worship at night.',
  'hariyali-amavasya':
    'This new moon welcomes the green of the monsoon. People plant trees, worship Shiva and Parvati, and make offerings to their ancestors.',
  'hariyali-teej':
    'A monsoon festival for Parvati’s union with Shiva. Women fast for a happy marriage, wear green and mehndi, and sing on swings.',
  'nag-panchami':
    'The serpent deities are worshipped for the family’s safety. Milk, flowers and parched grain are offered to their images, and many do not dig or plough on this day.',
  'tulsidas-jayanti':
    'The birth of Goswami Tulsidas, who told Shri Ram’s story in the people’s own speech. His Ramcharitmanas is recited in homes and temples.',
  varalakshmi:
    'Married women, chiefly in the south, worship Lakshmi as the giver of boons on this Friday. They dress a kalash as the Goddess, tie a sacred thread on the wrist and pray for the family.',
  'raksha-bandhan':
    'A sister ties a rakhi on her brother’s wrist and prays for him, and he promises to stand by her. Tilak, sweets and gifts go with it. By custom the rakhi is not tied during Bhadra.',
  'kajari-teej':
    'Women fast for a happy marriage, worship Parvati and the neem, and sing the kajari songs of the rains. After offering arghya to the Moon, they break the fast with sattu.',
  'hal-shashthi':
    'North India keeps this as the birthday of Balaram, whose emblem is the plough. Mothers fast for their children, and take nothing grown in ploughed ground and no cow’s milk.',
  janmashtami:
    'Shri Krishna was born at midnight in Kansa’s prison in Mathura. Devotees fast and sing until that hour, then bathe the infant Krishna, rock his cradle and offer butter and panjiri.',
  'hartalika-teej':
    'Recalls the penance by which Parvati won Shiva as her husband. Women fast without water, worship the pair in images of sand or clay, and keep vigil through the night.',
  'ganesh-chaturthi':
    'The birthday of Ganesh, remover of obstacles. His image is installed around midday, offered modaks and durva grass, and immersed after as many as ten days. By custom one does not look at the Moon on this night.',
  'rishi-panchami':
    'A vrat in honour of the seven great sages, kept mostly by women to atone for faults done unknowingly. They bathe, worship the sages around midday and eat only what grows without the plough.',
  'radha-ashtami':
    'The birth of Radha, a fortnight after Krishna’s. Devotees fast until midday, when she is bathed and adorned, with the greatest celebration at Barsana.',
  onam: 'Kerala’s harvest festival welcomes King Mahabali, whom Vamana allowed to visit his people once a year. Homes lay out a pookalam of flowers, and share a sadya feast on banana leaves.',
  'anant-chaturdashi':
    'Vishnu is worshipped as Anant, the endless, and a thread of fourteen knots is tied on the arm. Ganesh’s festival also ends, as his images are carried to the water.',
  'pitru-paksha':
    'The fortnight of the ancestors begins. Families offer tarpan and shraddh on the tithi of each one’s death, and many put off celebrations and new purchases until it ends.',
  shraddh:
    'This day of Pitru Paksha is for those who died on this tithi, in either paksh of any month. The family offers water with sesame and pindas in the afternoon, feeds Brahmins, and sets food aside for cows, crows and dogs.',
  jitiya:
    'Mothers in Bihar, Jharkhand and eastern Uttar Pradesh fast without water for their children’s long life. They worship Jimutavahana, hear his story, and break the fast the next day.',
  'sarva-pitru-amavasya':
    'The last day of Pitru Paksha is for all ancestors, including those whose tithi is unknown or was missed. Families offer tarpan and shraddh, give food and bid them farewell.',
  'sharad-navratri':
    'Nine autumn nights celebrate Durga’s victory over Mahishasur, one for each of her forms. A kalash is set up on the first morning, and many fast, keep a lamp burning and read the Durga Saptashati. Gujarat dances the garba.',
  'navratri-day':
    'Each day of Navratri honours one of the nine forms of Durga. Devotees keep their fast, tend the kalash and the lamp, and offer aarti morning and evening.',
  'durga-ashtami':
    'The eighth day of the autumn Navratri honours Mahagauri, and is the height of Durga Puja. Many families feed young girls as the Goddess. Sandhi Puja is held as Ashtami gives way to Navami.',
  'maha-navami':
    'The ninth day honours Siddhidatri, and closes Navratri’s worship with a havan and kanya puja. In the south, tools, books and vehicles are blessed in Ayudha Puja.',
  dussehra:
    'Vijayadashami marks Shri Ram’s victory over Ravan, and Durga’s over Mahishasur. Tools, weapons and the shami tree are worshipped in the afternoon, and Ravan’s effigy is burnt after dusk. It is held to be a good day to begin anything.',
  'sharad-purnima':
    'The Moon is held to be at its fullest on this night, and its light to carry nectar. Kheer is set out under it and eaten as prasad. Many keep vigil for Lakshmi, and Braj remembers Krishna’s raas.',
  'valmiki-jayanti':
    'Honours Maharishi Valmiki, the first poet and author of the Ramayana. His temples are decorated, the Ramayana is recited and processions are held.',
  'karwa-chauth':
    'Married women fast without water from sunrise, for their husbands’ long life. In the evening they worship Gauri with a karwa, a small spouted pot, and hear the story. They break the fast after seeing the Moon, often through a sieve, and offering it arghya.',
  'ahoi-ashtami':
    'Mothers fast for their children’s well-being, and worship a picture of Ahoi Mata at dusk. Most break the fast on seeing the stars; some families wait for the Moon.',
  'govatsa-dwadashi':
    'Cows and their calves are thanked with worship and food at dusk; Maharashtra opens Diwali with it, as Vasu Baras. Mothers who fast for their children take no wheat or cow’s milk.',
  dhanteras:
    'Diwali opens on the day that Dhanvantari rose from the ocean with the pot of nectar. People buy metal vessels, silver or gold, and worship him with Lakshmi and Kuber after sunset. A lamp for Yama is set outside the door.',
  'narak-chaturdashi':
    'Recalls Krishna’s defeat of the demon Narakasur, and is also called Chhoti Diwali. People take an oil bath before sunrise, and light lamps in the evening.',
  diwali:
    'The festival of lamps welcomes Lakshmi into the home, and recalls Shri Ram’s return to Ayodhya. Houses are cleaned and lit with diyas. After sunset the family worships Lakshmi and Ganesh, and shares sweets.',
  'kali-puja':
    'Bengal, Assam and Odisha give this new moon to Kali, the mother who destroys evil. She is worshipped around midnight, with red hibiscus and lamps.',
  'govardhan-puja':
    'Krishna lifted Govardhan hill to shelter Braj from Indra’s rain. Families shape the hill from cow dung and walk around it, honour their cattle, and offer Annakut, a mountain of food.',
  'gujarati-new-year':
    'Bestu Varas opens the Vikram year in Gujarat. People visit the temple, seek their elders’ blessing and greet each other with “Saal Mubarak”, and traders begin new account books.',
  'bhai-dooj':
    'Diwali closes with the day on which Yamuna welcomed her brother Yama to her home. Sisters mark their brothers with a tilak, feed them and pray for their long life.',
  'labh-panchami':
    'In Gujarat, shops reopen after Diwali on this day of good fortune. Traders worship Lakshmi and Ganesh, and write “Shubh” and “Labh” in their new ledgers.',
  'nahay-khay':
    'Chhath begins with purification. The home is cleaned, and the devotee bathes, in a river where possible. One plain meal of rice, gram dal and bottle gourd follows, without onion or garlic.',
  kharna:
    'The devotee fasts all day, and after sunset offers jaggery kheer, roti and fruit to Chhathi Maiya. This prasad is eaten and shared. Then the fast of about 36 hours without water begins.',
  chhath:
    'Chhath thanks the Sun and Chhathi Maiya for life, and asks their care for the children. Standing in water, the devotee offers arghya to the setting Sun, with thekua and fruit in a bamboo soop. Reach the ghat well before sunset.',
  'usha-arghya':
    'The family returns to the ghat before dawn, and the devotee offers arghya of water and milk to the rising Sun. Then the long fast is broken and prasad is shared.',
  gopashtami:
    'On this day the young Krishna first took the cows out to graze. Cows and calves are bathed, adorned and fed, and people give to cow shelters.',
  'akshaya-navami':
    'Also called Amla Navami, it is a day whose good deeds are held never to fade. Families worship Vishnu in the amla tree, eat a meal in its shade and give in charity.',
  'tulsi-vivah':
    'The tulsi plant is married to Vishnu, as Shaligram, once he has woken from his four months’ sleep. She is dressed as a bride under a canopy of sugarcane, and the wedding season opens.',
  'dev-diwali':
    'The gods are said to come down to Kashi to celebrate Shiva’s victory over Tripurasur. After sunset the ghats are lined with lamps, and aarti is offered to the Ganga.',
  'kartik-purnima':
    'This full moon ends Kartik’s month of dawn baths, and is sacred to both Vishnu and Shiva. Pilgrims bathe in the Ganga, at Pushkar or in a river nearby, float lamps and give alms.',
  'guru-nanak-jayanti':
    'Sikhs celebrate the birth of Guru Nanak Dev, their first Guru. The Guru Granth Sahib is read through without a break, and there are processions, kirtan and langar for all.',
  'kaal-bhairav-jayanti':
    'Shiva appeared on this day as Kaal Bhairav, the fierce guardian of Kashi. Devotees worship him at night with a mustard-oil lamp, and feed dogs, as the dog is his mount.',
  'vivah-panchami':
    'The wedding day of Shri Ram and Sita. Temples in Ayodhya and Janakpur enact the marriage with a procession, and its story is read from the Ramcharitmanas.',
  'gita-jayanti':
    'On this day Krishna spoke the Bhagavad Gita to Arjun at Kurukshetra. Its eighteen chapters are recited, and many keep the fast of Mokshada Ekadashi with it.',
  'dattatreya-jayanti':
    'The birth of Dattatreya, son of Atri and Anasuya, in whom Brahma, Vishnu and Shiva are one. He is worshipped in the evening, and in Maharashtra and Karnataka many read the Guru Charitra.',
  'sakat-chauth':
    'Mothers fast for their children’s long life, and offer Ganesh sweets of sesame and jaggery. They hear the story of Sakat Mata, and eat after offering arghya to the Moon.',
  'mauni-amavasya':
    'A day of silence, and the chief bathing day of the Magh Mela at Prayagraj. People bathe in a holy river without speaking, then give sesame, food and warm clothes.',
  'vasant-panchami':
    'Saraswati, goddess of learning and music, is worshipped as spring draws near. People wear yellow and lay books and instruments before her, and small children write their first letters.',
  'ratha-saptami':
    'Kept as the birthday of the Sun, who rides a chariot of seven horses. People bathe before sunrise, and offer him arghya with a prayer for health.',
  'ravidas-jayanti':
    'The birth of Guru Ravidas, the poet-saint of Kashi who taught that all are equal before God. His hymns are sung in processions, and pilgrims gather at his birthplace in Varanasi.',
  'maha-shivaratri':
    'Shiva’s great night is widely kept as that of his marriage to Parvati. Devotees fast, bathe the Shivling with water and milk, and offer bel leaves. Many stay awake to worship in each of the night’s four prahars.',
  'phulera-dooj':
    'In Braj, Radha and Krishna are decked with flowers and play Holi with petals. The whole day is held to be auspicious, so many weddings take place.',
  'holika-dahan':
    'The bonfire on the eve of Holi recalls how Holika burned, while Prahlad was saved by his devotion to Vishnu. Families walk around it and roast ears of the new grain. It is lit after sunset, avoiding Bhadra where the night allows.',
  holi: 'The festival of colours greets the spring, and recalls the play of Radha and Krishna in Braj. People cover each other in gulal, share gujiya and let old quarrels go.',
  'rang-panchami':
    'On the fifth tithi after the full moon of Holi, colours are played again, above all in Madhya Pradesh and Maharashtra. Gulal is offered to the gods and thrown into the air.',
  'sheetala-ashtami':
    'Sheetala Mata is asked to keep the family from fevers and pox as the heat begins. No stove is lit: food cooked the day before is offered and eaten cold, which gives the day its name Basoda.',
  lohri:
    'Punjab gathers around a bonfire on the eve of Makar Sankranti, as the deep of winter passes. People offer it sesame, rewri and peanuts, and sing of Dulla Bhatti. A new bride’s or baby’s first Lohri is a special one.',
  'makar-sankranti':
    'The Sun enters Makar, which tradition counts as the start of Uttarayana, his northward course. People bathe in a holy river, offer him arghya, and give khichdi, sesame and jaggery. In many towns the sky fills with kites.',
  pongal:
    'The Tamil harvest festival thanks the Sun at the start of the month of Thai. New rice is cooked with milk and jaggery until the pot boils over, as a sign of plenty.',
  baisakhi:
    'Punjab’s harvest festival and the solar new year, as the Sun enters Mesh. Sikhs remember the founding of the Khalsa by Guru Gobind Singh in 1699, with kirtan, processions and fairs.',
  'vishwakarma-puja':
    'Craftsmen and workers honour Vishwakarma, the architect of the gods. Tools, machines and vehicles are cleaned and worshipped, and many workshops rest for the day.',
  'mesh-sankranti':
    'The Sun enters Mesh, opening the solar year and ending Kharmas. People bathe, and give sattu and pots of water against the coming heat.',
  'vrishabh-sankranti':
    'The Sun enters Vrishabh, at the height of summer. People bathe, offer him arghya and give drinking water; a gift to feed cows is also customary.',
  'mithun-sankranti':
    'The Sun enters Mithun, as the rains draw near. It is a day for bathing and giving, and Odisha keeps it as Raja, when the earth is left to rest.',
  'karka-sankranti':
    'The Sun enters Karka, which tradition counts as the start of Dakshinayana, his southward course. People bathe, worship Vishnu and make offerings to their ancestors.',
  'simha-sankranti':
    'The Sun enters Simha, his own sign. People bathe and offer him arghya, and Uttarakhand keeps the day as Ghee Sankranti.',
  'kanya-sankranti':
    'The Sun enters Kanya, the solar month that is held best for remembering ancestors. People bathe, offer tarpan and give in charity.',
  'tula-sankranti':
    'The Sun enters Tula, as the rice comes into ear. It is a day for a river bath and giving, and pilgrims gather at the source of the Kaveri.',
  'vrishchik-sankranti':
    'The Sun enters Vrishchik, as winter sets in. People bathe, offer him arghya and give food and clothing, and the Sabarimala pilgrimage season opens.',
  'dhanu-sankranti':
    'The Sun enters Dhanu, and a month of Kharmas begins. Many families hold no wedding or housewarming until Makar Sankranti, and give the month to worship and charity.',
  'kumbh-sankranti':
    'The Sun enters Kumbh, as winter draws to its end. People bathe in the Ganga or another holy river, offer him arghya and give alms.',
  'meen-sankranti':
    'The Sun enters Meen, the last sign of the solar year, and the spring Kharmas begins. People bathe and give alms, and many put off weddings until he enters Mesh.',
  'shukla-pradosh':
    'A fast for Shiva and Parvati on the thirteenth tithi of the waxing Moon. They are worshipped in Pradosh, the hours just after sunset, with water, bel leaves and a lamp. The fast is usually broken after the puja.',
  'krishna-pradosh':
    'A fast for Shiva on the thirteenth tithi of the waning Moon, at whose dusk he is held to be most easily pleased. Devotees bathe again toward sunset, worship the Shivling and hear the vrat’s story before eating.',
  'purnima-vrat':
    'The full moon’s fast is kept for the family’s peace and well-being, on the day whose evening has Purnima. Many hear the Satyanarayan Katha, and eat after offering arghya to the Moon.',
  purnima:
    'The day with the full moon’s tithi at sunrise is for a holy bath and for giving. People bathe early, in a river if they can, worship Vishnu and give food or clothing.',
  amavasya:
    'The new moon’s day belongs to the ancestors. People bathe, offer them water with sesame, and give food in their memory.',
  'vinayaka-chaturthi':
    'A monthly fast for Ganesh on the fourth tithi of the waxing Moon, for wisdom and success in one’s work. He is worshipped around midday with durva grass and modaks.',
  sankashti:
    'A monthly fast that asks Ganesh to take troubles away, on the fourth tithi of the waning Moon. He is worshipped in the evening, and the fast is broken after offering arghya to the risen Moon.',
  'masik-shivaratri':
    'The fourteenth night of each waning Moon is Shiva’s. Devotees fast, bathe the Shivling around midnight and repeat “Om Namah Shivaya”.',
  'sawan-somvar':
    'Monday is Shiva’s day, and Sawan the month dearest to him. Devotees fast, pour water over the Shivling and offer bel leaves; many pray for a good marriage.',
  'papamochani-ekadashi':
    'The Ekadashi that “frees from sin” comes between Holi and Chaitra Navratri. Its story tells how the sage Medhavi and the apsara Manjughosha were absolved by it. Devotees fast and ask Vishnu’s pardon for the year’s faults.',
  'kamada-ekadashi':
    'The first Ekadashi of the lunar new year is the “granter of wishes”. In its story, Lalita’s fast frees her husband from a curse. Devotees go without grain, and worship Vishnu with tulsi and fruit.',
  'varuthini-ekadashi':
    'Its name means “protecting”, and it is kept for Vishnu’s shelter and good fortune. King Mandhata is said to have reached heaven by it. Devotees fast, and give food and water.',
  'mohini-ekadashi':
    'Honours Vishnu as Mohini, the form in which he won the nectar back for the gods. Devotees fast and hear its story, to be freed from delusion and attachment.',
  'apara-ekadashi':
    'Apara means “boundless”, for the merit that this fast is held to bring; it is also called Achala. Devotees go without grain, worship Vishnu as Trivikram and give in charity.',
  'nirjala-ekadashi':
    'The strictest Ekadashi is kept without water as well as food, from sunrise until the next day’s Paran. Vyasa gave it to Bhima, who could not fast twice a month, as equal to all the year’s Ekadashis. People give water pots, fans and sherbet.',
  'yogini-ekadashi':
    'The last Ekadashi before Vishnu’s four months of sleep is kept for health and forgiveness. In its story it cures Hemamali, Kuber’s gardener, of a curse of disease. Devotees fast, worship Vishnu and feed others.',
  'devshayani-ekadashi':
    'Vishnu begins his four months of sleep, and with it Chaturmas, when weddings pause. Devotees fast, lay his image to rest and take up a vow for the season. In Maharashtra the pilgrimage to Pandharpur arrives.',
  'kamika-ekadashi':
    'The first Ekadashi after Vishnu goes to sleep is known for the offering of tulsi, held to please him more than jewels. Devotees fast, offer its leaves and keep a lamp burning at night.',
  'putrada-ekadashi':
    'The “giver of children” comes twice a year, in Paush and in Shravan. Couples fast together and worship Vishnu, for a child or for their children’s welfare.',
  'aja-ekadashi':
    'King Harishchandra is said to have regained his family and kingdom by this fast, which is also called Annada. Devotees worship Vishnu as Hrishikesh and keep vigil, praying for an end to hardship.',
  'parivartini-ekadashi':
    'Halfway through his sleep, Vishnu turns onto his other side. Devotees fast and worship him as Vamana. As Jal Jhulani or Dol Gyaras, it sees his image carried in a palanquin to the water.',
  'indira-ekadashi':
    'This Ekadashi falls in Pitru Paksha, and its merit is offered to the ancestors, as King Indrasen did for his father. Devotees fast, worship Vishnu as Shaligram and perform tarpan.',
  'papankusha-ekadashi':
    'Coming just after Dussehra, this fast is said to check sin as a goad checks an elephant. Devotees worship Vishnu as Padmanabha, keep vigil and give in charity.',
  'rama-ekadashi':
    'The Ekadashi before Diwali takes its name from Ramā, who is Lakshmi. Devotees fast and worship her with Vishnu, for well-being and plenty in the home.',
  'devutthana-ekadashi':
    'Vishnu wakes from his four months of sleep, so Chaturmas ends and weddings resume. Devotees fast, and in the evening wake him with conch and song, offering sugarcane and the season’s fruit.',
  'utpanna-ekadashi':
    'The goddess Ekadashi is said to have arisen from Vishnu on this day, to slay the demon Mura. Devotees fast and worship both, and those who take up the Ekadashi vrat often begin here.',
  'mokshada-ekadashi':
    'The “giver of liberation” is kept for oneself and for one’s ancestors. It is also the day on which the Gita was spoken, so devotees fast, worship Krishna and read from it.',
  'saphala-ekadashi':
    'Saphala means “fruitful”, and the fast is kept so that one’s efforts succeed. In its story the wayward prince Lumpak keeps it by chance and is changed. Devotees offer Vishnu fruit and lamps, and keep vigil.',
  'shattila-ekadashi':
    'Sesame is used in six ways on this winter Ekadashi: in the bath, as a paste, in the havan, in water, as food and as a gift. Devotees fast and worship Vishnu, and its story teaches the giving of food.',
  'jaya-ekadashi':
    'In this Ekadashi’s story, the celestial singer Malyavan and Pushpavati are freed by it from a curse to live as ghosts. Devotees fast and worship Vishnu. In the south it is Bhishma Ekadashi, when his thousand names are recited.',
  'vijaya-ekadashi':
    'Shri Ram is said to have kept this fast before crossing the sea to Lanka. Devotees set up a kalash, worship Vishnu and pray for victory over their difficulties.',
  'amalaki-ekadashi':
    'Devotees fast and worship the amla tree, in which Vishnu is held to dwell. In Kashi the day is Rangbhari Ekadashi, when gulal is offered to Shiva and Parvati and Holi begins.',
  'parama-ekadashi':
    'This Ekadashi comes only in the waning half of an adhik month, about once in three years. In its story it lifts the poor Sumedha and his wife out of want. Devotees fast, worship Vishnu as Purushottam and give in charity.',
  'padmini-ekadashi':
    'This Ekadashi comes only in the waxing half of an adhik month, which is sacred to Vishnu. Queen Padmini is said to have won a son, Kartavirya, by it. Devotees fast, and keep vigil with worship through the night.',
  'solar-eclipse':
    'The Moon passes in front of the Sun. From the start of sutak many put off meals, puja and new work and repeat mantras, then bathe and give alms once it ends. Never look at the Sun without a proper solar filter.',
  'lunar-eclipse':
    'The full Moon passes through the Earth’s shadow, and is safe to watch. Temples close during sutak, and many put off meals and new work. The eclipse is spent in prayer, with a bath and giving afterwards.',
};

/** Two Ekadashis share the name Putrada, and each has its own story. */
export const putradaAccounts = {
  paush:
    'The winter Putrada, “giver of children”, recalls how the childless King Suketuman was blessed with an heir. Couples fast together and worship Vishnu, for a child or for their children’s welfare.',
  shravan:
    'The monsoon Putrada recalls King Mahijit, whose people fasted so that he might have an heir. It is kept for children and their welfare. It is also called Pavitra Ekadashi, as Vishnu is offered a garland of sacred thread.',
};

/** A line on the goddess of each of Navratri's days, in order. */
export const navratriAccounts = [
  'Shailaputri, daughter of the Himalaya, rides a bull and holds a trident and a lotus.',
  'Brahmacharini is Parvati in her long penance, with a rosary and a water pot.',
  'Chandraghanta wears a half-moon shaped like a bell, and gives courage.',
  'Kushmanda is said to have brought forth the universe with her smile.',
  'Skandamata holds her son Kartikeya on her lap, and is the Goddess as mother.',
  'Katyayani, daughter of the sage Katyayan, is the warrior who slew Mahishasur.',
  'Kalaratri, dark as night, destroys evil and frees her devotees from fear.',
  'Mahagauri, radiant and dressed in white, stands for purity and peace.',
  'Siddhidatri, seated on a lotus, grants every attainment.',
];
