<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Help video frame</title>
  <style>
    @font-face {
      font-family: Manrope;
      src: url('../../assets/fonts/Manrope-Bold.ttf');
    }
    body {
      position: relative;
      width: 720px;
      height: 900px;
      margin: 0;
      overflow: hidden;
      background: #1e1935;
      color: #fafafb;
      font-family: Manrope;
    }
    .bubble {
      position: absolute;
      width: 520px;
      height: 520px;
    }
    .violet {
      left: -250px;
      top: 520px;
      border-radius: 50% 50% 50% 40px;
      background: #9b7bfa;
    }
    .mint {
      right: -300px;
      top: 250px;
      border-radius: 50% 50% 40px 50%;
      background: #8febb4;
    }
    #text {
      position: absolute;
      inset: 0 36px auto;
      display: grid;
      place-items: center;
      height: 146px;
      font-size: 38px;
      line-height: 48px;
      letter-spacing: -0.6px;
      text-align: center;
      text-wrap: balance;
    }
    #phone {
      position: absolute;
      left: 105px;
      top: 146px;
      width: 510px;
      border-radius: 30px;
      outline: 3px solid #453a78;
      overflow: hidden;
    }
    #screen {
      display: block;
      width: 100%;
    }
    #touch {
      position: absolute;
      width: 64px;
      height: 64px;
      margin: -35px;
      border: 3px solid #fff;
      border-radius: 50%;
      background: #ffffff59;
    }
    #brand {
      display: none;
      position: absolute;
      left: 64px;
      top: 80px;
      align-items: center;
      gap: 18px;
      font-size: 44px;
      letter-spacing: -1px;
    }
    .title #phone {
      display: none;
    }
    .title #brand {
      display: flex;
    }
    .title #text {
      inset: 210px 64px auto;
      height: auto;
      place-items: start;
      font-size: 68px;
      line-height: 78px;
      letter-spacing: -2px;
      text-align: left;
    }
    .title .violet {
      left: -310px;
      top: 590px;
    }
    .title .mint {
      right: -320px;
      top: 500px;
    }
  </style>
  <div class="bubble violet"></div>
  <div class="bubble mint"></div>
  <div id="brand"><img src="../../assets/logo.svg" alt="" width="76" />Tuppence</div>
  <div id="text"></div>
  <div id="phone">
    <img id="screen" alt="" />
    <div id="touch"></div>
  </div>
</html>
