# Video, music, books and comics services.

# Video
hulu.com: { name: Hulu, strip: cmp siteid }
paramountplus.com: { name: Paramount+, strip: cbsclick vndid intcid linkId }
cbs.com: { name: CBS, strip: cbsclick vndid }
peacocktv.com: { name: Peacock, strip: orig_ref cid }
discoveryplus.com: { name: Discovery+, strip: _referrer }
fubo.tv: { name: Fubo, strip: irad irmp }
hallmarkchannel.com: { name: Hallmark Channel, strip: glbnav }
nebula.tv: { name: Nebula, strip: ref }
plex.tv: { name: Plex, strip: plex_utm }
justwatch.com: { name: JustWatch, strip: uct_country uct_buybox }
streamable.com: { name: Streamable, strip: src_internal src_player }
medal.tv: { name: Medal, strip: ref }
newsflare.com: { name: Newsflare, strip: jwsource }
ted.com: { name: TED, strip: rss referrer }
mgtv.com: { name: Mango TV, strip: fpa lastp }
unext.jp: { name: U-Next, strip: adid cid abm }
dmm.com: { name: DMM, strip: dmmref i3_ref i3_ord }
sooplive.com: { name: SOOP, hosts: 'sooplive.{com,co.kr} afreecatv.com', strip: szFrom }

# Music and audio
qobuz.com: { name: Qobuz, strip: qbzc qbzs }
iheart.com: { name: iHeart, strip: cmp sc }
musescore.com: { name: MuseScore, strip: feature }
epidemicsound.com: { name: Epidemic Sound, strip: _us _usx }
artlist.io: { name: Artlist, strip: artlist_aid }
mora.jp: { name: mora, strip: fmid }
voicy.jp: { name: Voicy, strip: share.ref }
bugs.co.kr: { name: Bugs, strip: wl_ref }

# Books and comics
wattpad.com: { name: Wattpad, strip: wp_page wp_uname wp_originator }
myanimelist.net: { name: MyAnimeList, strip: _location click_type click_param }
ridibooks.com: { name: Ridi, strip: _rdt_sid _rdt_idx _rdt_arg }
cmoa.jp: { name: Comic Cmoa, strip: cmoa_pg lp_fol }
k-manga.jp: { name: Manga Okoku, strip: xuid ad_flag }
toomics.com: { name: Toomics, strip: subpid }
ficbook.net: { name: Ficbook, strip: premiumVisit }
