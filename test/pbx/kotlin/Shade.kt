package lab

import app.offhook.telephony.controls.CallBoard
import app.offhook.telephony.controls.CallButton
import app.offhook.telephony.controls.CallCard
import app.offhook.telephony.controls.press
import app.offhook.telephony.engine.SipEngine
import app.offhook.telephony.engine.enumOf
import app.offhook.telephony.engine.plainName

/** Android's notification shade without the drawing: the shipped decisions, over the real engine. */
class Shade(private val engine: SipEngine) {
    @Volatile private var board = CallBoard()
    private var speakerOn = false
    private val CallCard.buttons get() = mainButtons + shadeToggles

    init {
        engine.addListener { board = board.after(it) }
    }

    /** One list for each notification. */
    fun buttons(): List<List<String>> = board.cards(speakerOn).map { card -> card.buttons.map { it.plainName } }

    /** Returns the id of the call whose notification had the button. */
    fun press(name: String): String {
        val button = enumOf<CallButton>(name)
        val card = board.cards(speakerOn).first { button in it.buttons }
        engine.press(button, card.callId) { speakerOn = it }
        return card.callId
    }
}
