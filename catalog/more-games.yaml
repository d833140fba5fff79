# Game stores, publishers and games news.

# Stores
gog.com:
  name: GOG
  strip: >-
    pp track_click link_id smclient at_gd rec_scenario_id rec_sub_source_id rec_item_id rec_source
    vds_id
humblebundle.com: { name: Humble Bundle, strip: partner mcID linkID }
fanatical.com: { name: Fanatical, strip: aff_track cj_pid cj_aid ref }
greenmangaming.com: { name: Green Man Gaming, strip: tap_a tap_s }
gamersgate.com: { name: GamersGate, strip: aff caff }
gamesplanet.com: { name: Gamesplanet, strip: ref }
indiegala.com: { name: IndieGala, strip: ref }
gamebillet.com: { name: GameBillet, strip: affiliate }
dlgamer.com: { name: DLGamer, strip: affil }
gamesload.com: { name: Gamesload, strip: affil }
2game.com: { name: 2Game, strip: ref }
dreamgame.com: { name: Dreamgame, strip: affiliate }
wingamestore.com: { name: WinGameStore, strip: ars }
macgamestore.com: { name: MacGameStore, strip: ars }
instant-gaming.com: { name: Instant Gaming, strip: igr }
gamivo.com: { name: Gamivo, strip: glv }
g2a.com: { name: G2A, strip: gtag gname adid }
eneba.com: { name: Eneba, strip: af_id }
gamestop.com: { name: GameStop, strip: cid sourceID maltcode }
bigfishgames.com: { name: Big Fish Games, strip: npc npi }
midasbuy.com: { name: Midasbuy, strip: adtag }
vkplay.ru: { name: VK Play, strip: _1ld _1lp mt_click_id }
tcgplayer.com: { name: TCGplayer, strip: xid }
drivethrurpg.com: { name: DriveThruRPG, strip: affiliate_id src }
gamefound.com: { name: Gamefound, strip: ref refcode }

# Platforms and publishers
playstation.com: { name: PlayStation, strip: emcid smcid }
xbox.com: { name: Xbox, strip: epi xr ocid }
nintendo.com: { name: Nintendo, strip: nt_redirect_referrer crmid }
ubisoft.com: { name: Ubisoft, strip: maltcode ucid }
fortnite.com: { name: Fortnite, strip: icmp }
blizzard.com: { name: Blizzard Gear, hosts: gear.blizzard.com blizzardgearstore.com, strip: _s }
dragonquest.jp: { name: Dragon Quest, strip: _bdld }
monsterhunternow.com: { name: Monster Hunter Now, strip: source_caller }
igg.com: { name: IGG, strip: media_source campaign_name }
mbga.jp: { name: Mobage, hosts: mbga.jp yahoo-mbga.jp, strip: _from _fr _ref }
kongregate.com: { name: Kongregate, strip: acomplete }
chess.com: { name: Chess.com, strip: ref_id }
modrinth.com:
  name: Modrinth
  hosts: cdn.modrinth.com
  path: /data/
  strip: mr_download_reason mr_game_version mr_loader
assetstore.unity.com: { name: Unity Asset Store, strip: aid pubref }

# News and guides
gamespot.com: { name: GameSpot, strip: PostType ServiceType UniqueID TheTime intcid linkId }
gamedeveloper.com: { name: Game Developer, strip: iiris-ref }
dengekionline.com: { name: Dengeki Online, strip: osusume_banner }
kamigame.jp: { name: Kamigame, strip: kamigame_source }
igromania.ru: { name: Igromania, strip: from_button_waterfall_knb }
