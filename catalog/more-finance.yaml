# Business news, banks, payments and markets.

# Business news
marketwatch.com: { name: MarketWatch, strip: mod reflink siteid yptr }
barrons.com: { name: Barron’s, strip: mod refsec reflink siteid yptr }
investors.com: { name: Investor’s Business Daily, strip: src yptr }
dowjones.com: { name: Dow Jones, strip: mod }
fnlondon.com: { name: Financial News, strip: mod }
penews.com: { name: Private Equity News, strip: mod }
fortune.com: { name: Fortune, strip: xid queryly tpcc }
fastcompany.com: { name: Fast Company, strip: partner }
inc.com: { name: Inc., strip: cid }
hbr.org: { name: Harvard Business Review, strip: ab tpcc fromSku fromSkuRelated deliveryName }
mckinsey.com: { name: McKinsey, strip: cid hlkid hctky hdpid stcr }
bizjournals.com: { name: The Business Journals, strip: ana csrc }
adweek.com: { name: Adweek, strip: traffic_source }
fool.com: { name: The Motley Fool, path: /investing/, strip: source }
seekingalpha.com:
  name: Seeking Alpha
  path: /(?:article|news)/
  strip: source source_id feed_item_type
  example: https://seekingalpha.com/article/4700000-title?source=feed
investopedia.com: { name: Investopedia, strip: did hid lr_input inv_to_sim }
thestreet.com: { name: TheStreet, strip: puc yptr }
zacks.com: { name: Zacks, strip: cid art_rec }
thisismoney.co.uk: { name: This is Money, strip: ico ito mrn_rm molReferrerUrl }
expansion.com: { name: Expansión, strip: s_kw emk }
kauppalehti.fi: { name: Kauppalehti, strip: ref }
talouselama.fi: { name: Talouselämä, strip: ref }
arvopaperi.fi: { name: Arvopaperi, strip: ref }
minfin.com.ua: { name: Minfin, strip: mpr mpl mcr }
president.jp: { name: President Online, strip: cx_referrertype yhref }
nikkeibp.co.jp: { name: Nikkei BP, strip: i_cid n_cid }
bizhint.jp: { name: BizHint, strip: trcd }
xueqiu.com: { name: Xueqiu, strip: share_type data_type data_model fix_uid }

# Markets
tradingview.com: { name: TradingView, strip: aff_id aff_sub }
lseg.com: { name: LSEG, strip: referredBy }
questrade.com: { name: Questrade, strip: refID }
wealthsimple.com: { name: Wealthsimple, strip: ajs_aid }
fidelity.com: { name: Fidelity, strip: imm_pid immid imm_eid ccsource }
bybit.com: { name: Bybit, strip: sa_utm_* }
blockchair.com:
  name: Blockchair
  path: '/[a-z-]+/(?:address|block|transaction)/'
  strip: from
  example: https://blockchair.com/bitcoin/block/800000?from=explorer
sbisec.co.jp: { name: SBI Securities, strip: waad }
rakuten-sec.co.jp: { name: Rakuten Securities, strip: l-id scid }

# Banks, cards and insurers
americanexpress.com: { name: American Express, strip: inav intlink linknav extlink }
chase.com: { name: Chase, strip: jp_cmp jp_aid_a jp_aid_p }
citi.com: { name: Citi, strip: intc }
usaa.com: { name: USAA, strip: wa_ref }
intuit.com:
  name: Intuit
  hosts: turbotax.intuit.com quickbooks.intuit.com www.intuit.com
  strip: cid ref_id
freetaxusa.com: { name: FreeTaxUSA, strip: siteid }
nerdwallet.com:
  name: NerdWallet
  strip: trk_location trk_subLocation trk_channel trk_copy trk_element trk_elementPosition
wise.com: { name: Wise, strip: partnerizecampaignID adref clickref }
revolut.com: { name: Revolut, strip: '~campaign_id ~click_id ~secondary_publisher' }
dkb.de: { name: DKB, subdomains: false, strip: referer }
unicredit.it: { name: UniCredit, strip: ucid }
abp.nl: { name: ABP, strip: deliveryName }
rac.co.uk: { name: RAC, strip: cid }
tbank.ru: { name: T-Bank, hosts: tbank.ru tinkoff.ru, strip: dsp_click_id }
privatbank.ua: { name: PrivatBank, strip: visit_id }
smbc.co.jp: { name: SMBC, strip: aff }
sonybank.jp: { name: Sony Bank, strip: cid }
aozorabank.co.jp: { name: Aozora Bank, strip: lid }
rakuten-card.co.jp: { name: Rakuten Card, strip: l-id scid }
rakuten-wallet.co.jp: { name: Rakuten Wallet, strip: scid }
zurichlife.co.jp: { name: Zurich Life Japan, strip: waad }
metlife.co.jp: { name: MetLife Japan, strip: BannerCode }
