# Courses, research and reference.

# Courses and study tools
coursera.org: { name: Coursera, strip: siteID trk_ref trk_location }
udemy.com: { name: Udemy, strip: LSNPUBID publisher_id website_id }
edx.org:
  name: edX
  path: /(?:learn|course)/
  strip: source queryID
  example: https://www.edx.org/learn/python/course-name?source=aw
deeplearning.ai: { name: DeepLearning.AI, strip: ecid }
quizlet.com: { name: Quizlet, strip: funnelUUID signupOrigin }
kahoot.it: { name: Kahoot!, strip: refer_method }
wayground.com: { name: Wayground, hosts: wayground.com quizizz.com, strip: source }
chegg.com: { name: Chegg, strip: trackid }
ck12.org: { name: CK-12, strip: _eid _mid }
codehs.com: { name: CodeHS, strip: ref }
babbel.com: { name: Babbel, strip: bsc btp }
rosettastone.com: { name: Rosetta Stone, strip: cid }
symbolab.com: { name: Symbolab, strip: origin }
learner.org: { name: Annenberg Learner, strip: jwsource }
oerproject.com: { name: OER Project, strip: RegistrationSource }
educba.com: { name: EDUCBA, strip: source }
skyeng.ru: { name: Skyeng, strip: source_type }
coloso.co.kr: { name: Coloso, strip: fb_asc }
hpi.de: { name: Hasso Plattner Institute, strip: tracking_id }

# Research
sciencedirect.com:
  name: ScienceDirect
  strip: via* dgcid
  example: https://www.sciencedirect.com/science/article/pii/S0000000026000001?via%3Dihub
cell.com: { name: Cell Press, strip: _returnURL dgcid }
thelancet.com: { name: The Lancet, strip: dgcid rss }
researchgate.net:
  name: ResearchGate
  path: /(?:publication|profile)/
  strip: _tp _sg _iepl enrichId enrichSource el _esc
  example: https://www.researchgate.net/publication/300000000_Title?_tp=a1b2
academia.edu: { name: Academia.edu, strip: email_work_card }
nature.com: { name: Nature, strip: fromPaywallRec WT.ec_id }
link.springer.com: { name: Springer Link, strip: fromPaywallRec }
science.org:
  name: Science
  path: /(?:doi|content)/
  strip: af
  example: https://www.science.org/doi/10.1126/science.abc1234?af=R
pnas.org: { name: PNAS, path: /doi/, strip: af }
wiley.com: { name: Wiley Online Library, hosts: onlinelibrary.wiley.com, path: /doi/, strip: af }
tandfonline.com: { name: Taylor & Francis, path: /doi/, strip: src af }
sagepub.com: { name: Sage Journals, hosts: journals.sagepub.com, path: /doi/, strip: af }
pubs.acs.org: { name: ACS Publications, path: /doi/, strip: ref af }
worldscientific.com: { name: World Scientific, path: /doi/, strip: af }
academic.oup.com: { name: Oxford Academic, strip: redirectedFrom }
jamanetwork.com: { name: JAMA Network, strip: resultClick }
jstor.org: { name: JSTOR, strip: refreqid ab_segments }
iacr.org: { name: Cryptology ePrint Archive, hosts: eprint.iacr.org, strip: ref }

# Reference and public bodies
cdc.gov:
  name: CDC
  strip: ACSTrackingID ACSTrackingLabel deliveryName CDC_AA_refVal CDC_AAref_Val
ilo.org: { name: International Labour Org., strip: ssSourceSiteId }
ontario.ca: { name: Government of Ontario, strip: redirect_id redirect_year }
metmuseum.org: { name: The Met, hosts: store.metmuseum.org, strip: publisher }
ancestry.com:
  name: Ancestry
  hosts: 'ancestry.{com,ca,co.uk,com.au,de}'
  strip: adref o_xid o_lid o_sch
whitepages.com: { name: Whitepages, strip: wp_source wp_medium wp_content wp_term }
doctrine.fr: { name: Doctrine, strip: sourcePage }
weblio.jp: { name: Weblio, strip: erl }
baike.com: { name: Douyin Baike, strip: prd view_id search_id }
